const FIX_COLUMNS = `
  fixes.id::text, fixes.beacon_id AS "beaconId", lat, lon, accuracy_m AS "accuracyM",
  fix_at AS "fixAt", received_at AS "receivedAt", transport, fixes.battery_pct AS "batteryPct", moving`

/**
 * Locks the beacon and returns what a report is judged against. The settings are locked too,
 * because after waiting for a lock PostgreSQL reads again only the rows that it locks.
 */
export async function lockReportingBeacon(db, number) {
  const row = await db.row(
    `SELECT id, sealed_key, owner_id, erased_at, last_sequence, powered_on, battery_pct,
            reported_interval_min, applied_version, last_fix_at, version, gps_interval_min,
            immobility_enabled, zone_enabled, zone_lat, zone_lon, zone_radius_m
     FROM beacons
     JOIN beacon_settings ON beacon_id = id
     WHERE number = $1
     FOR NO KEY UPDATE`,
    [number]
  )
  if (!row) return null

  return {
    id: row.id,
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

/** One statement, because the speed of ingest follows its round trips. A fix's first copy stands. */
export function storeReport(db, { beaconId, status, fixes, transport, now }) {
  return db.row(
    `WITH stored_fixes AS (
       INSERT INTO fixes (beacon_id, transport, received_at,
                          fix_at, lat, lon, accuracy_m, battery_pct, moving)
       SELECT $1, $2, $3, "fixAt", lat, lon, "accuracyM", "batteryPct", moving
       FROM json_to_recordset($4) AS fix ("fixAt" timestamptz, lat float8, lon float8,
                                          "accuracyM" int, "batteryPct" int, moving boolean)
       ON CONFLICT (beacon_id, fix_at) DO NOTHING
     )
     UPDATE beacons
     SET last_sequence = $5, powered_on = $6, battery_pct = $7, reported_interval_min = $8,
         applied_version = $9, last_fix_at = $10
     WHERE id = $1
     RETURNING EXISTS (
       SELECT FROM alerts WHERE beacon_id = $1 AND state <> 'closed'
     ) AS "hasOpenAlert"`,
    [
      beaconId,
      transport,
      now,
      JSON.stringify(fixes),
      status.lastSequence,
      status.poweredOn,
      status.batteryPct,
      status.reportedIntervalMin,
      status.appliedVersion,
      status.lastFixAt
    ]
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
