const FIX_COLUMNS = `
  fixes.id::text, fixes.beacon_id AS "beaconId", lat, lon, accuracy_m AS "accuracyM",
  fix_at AS "fixAt", received_at AS "receivedAt", transport, fixes.battery_pct AS "batteryPct", moving`

/**
 * Locks the beacons, always in the same order so that two callers cannot deadlock, and returns what
 * a report is judged against. The settings are locked too, because after waiting for a lock
 * PostgreSQL reads again only the rows that it locks.
 */
export async function lockReportingBeacons(db, numbers) {
  const rows = await db.rows(
    `SELECT id, number, sealed_key, owner_id, erased_at, last_sequence, powered_on, battery_pct,
            reported_interval_min, applied_version, last_fix_at, version, gps_interval_min,
            immobility_enabled, zone_enabled, zone_lat, zone_lon, zone_radius_m
     FROM beacons
     JOIN beacon_settings ON beacon_id = id
     WHERE number = ANY ($1)
     ORDER BY id
     FOR NO KEY UPDATE`,
    [numbers]
  )
  return rows.map(toReportingBeacon)
}

function toReportingBeacon(row) {
  return {
    id: row.id,
    number: row.number,
    sealedKey: row.sealed_key,
    isLinked: row.owner_id !== null,
    status: {
      erasedAt: row.erased_at,
      lastSequence: row.last_sequence,
      poweredOn: row.powered_on,
      batteryPct: row.battery_pct,
      reportedIntervalMin: row.reported_interval_min,
      appliedVersion: row.applied_version,
      lastFixAt: row.last_fix_at
    },
    settings: {
      version: row.version,
      gpsIntervalMin: row.gps_interval_min,
      immobilityEnabled: row.immobility_enabled,
      zoneEnabled: row.zone_enabled,
      zoneLat: row.zone_lat,
      zoneLon: row.zone_lon,
      zoneRadiusM: row.zone_radius_m
    }
  }
}

/**
 * Stores the fixes, of which the first copy stands, and each beacon's status. It is one statement
 * that also tells which beacons are in alert, because the speed of ingest follows its round trips.
 */
export function storeReports(db, { fixes, beacons, now }) {
  const statuses = beacons.map(({ id, status }) => ({ id, ...status }))
  return db.rows(
    `WITH stored_fixes AS (
       INSERT INTO fixes (beacon_id, transport, received_at,
                          fix_at, lat, lon, accuracy_m, battery_pct, moving)
       SELECT "beaconId", transport, $3, "fixAt", lat, lon, "accuracyM", "batteryPct", moving
       FROM json_to_recordset($1) AS fix (
         "beaconId" uuid, transport text, "fixAt" timestamptz, lat float8, lon float8,
         "accuracyM" int, "batteryPct" int, moving boolean
       )
       ON CONFLICT (beacon_id, fix_at) DO NOTHING
     )
     UPDATE beacons
     SET last_sequence = "lastSequence", powered_on = "poweredOn", battery_pct = "batteryPct",
         reported_interval_min = "reportedIntervalMin", applied_version = "appliedVersion",
         last_fix_at = "lastFixAt"
     FROM json_to_recordset($2) AS status (
       id uuid, "lastSequence" bigint, "poweredOn" boolean, "batteryPct" int,
       "reportedIntervalMin" int, "appliedVersion" int, "lastFixAt" timestamptz
     )
     -- The planner cannot count JSON rows. Without the list of ids it would read every beacon.
     WHERE beacons.id = status.id AND beacons.id = ANY ($4)
     RETURNING beacons.id, EXISTS (
       SELECT FROM alerts WHERE beacon_id = beacons.id AND state <> 'closed'
     ) AS "hasOpenAlert"`,
    [JSON.stringify(fixes), JSON.stringify(statuses), now, beacons.map(({ id }) => id)]
  )
}

export function selectLastFixes(db, beaconIds) {
  return db.rows(
    `SELECT ${FIX_COLUMNS}
     FROM beacons
     JOIN fixes ON fixes.beacon_id = beacons.id AND fix_at = last_fix_at
     WHERE beacons.id = ANY ($1)`,
    [beaconIds]
  )
}

export function selectFixesById(db, fixIds) {
  return db.rows(`SELECT ${FIX_COLUMNS} FROM fixes WHERE id = ANY ($1)`, [fixIds])
}

export function selectFixes(db, { beaconId, since, until }) {
  return db.rows(
    `SELECT ${FIX_COLUMNS}
     FROM fixes
     WHERE beacon_id = $1 AND fix_at BETWEEN $2 AND coalesce($3::timestamptz, 'infinity')
     ORDER BY fix_at`,
    [beaconId, since, until]
  )
}

/** The ten newest fixes, oldest first. */
export async function selectRecentFixes(db, { beaconId, until = null }) {
  const newestFirst = await db.rows(
    `SELECT ${FIX_COLUMNS}
     FROM fixes
     WHERE beacon_id = $1 AND fix_at <= coalesce($2::timestamptz, 'infinity')
     ORDER BY fix_at DESC
     LIMIT 10`,
    [beaconId, until]
  )
  return newestFirst.reverse()
}
