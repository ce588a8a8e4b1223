/** A real beacon keeps these through a power-off. The fake one reads them back from the server. */
export function selectMemory(db, number) {
  return db.row(
    `SELECT coalesce(last_sequence, 0) AS sequence, version AS "settingsVersion",
            gps_interval_min AS "gpsIntervalMin", immobility_enabled AS "immobilityEnabled"
     FROM beacons
     JOIN beacon_settings ON beacon_id = id
     WHERE number = $1`,
    [number]
  )
}

export function selectZone(db, number) {
  return db.row(
    `SELECT zone_lat AS lat, zone_lon AS lon, zone_radius_m AS "radiusM"
     FROM beacons
     JOIN beacon_settings ON beacon_id = id
     WHERE number = $1 AND zone_enabled`,
    [number]
  )
}

/** A zone that would be over 20 km wide is left off. */
export function updateZone(db, number, { lat, lon, radiusM }) {
  return db.rows(
    `UPDATE beacon_settings
     SET zone_enabled = $4 <= 20000, zone_lat = $2, zone_lon = $3, zone_radius_m = least($4, 20000)
     WHERE beacon_id = (SELECT id FROM beacons WHERE number = $1)`,
    [number, lat, lon, radiusM]
  )
}

export function deleteFixes(db, number) {
  return db.rows(
    `WITH beacon AS (
       UPDATE beacons SET last_fix_at = NULL WHERE number = $1 RETURNING id
     )
     DELETE FROM fixes WHERE beacon_id = (SELECT id FROM beacon)`,
    [number]
  )
}

/** An outing is sent all at once, but should look as if each fix had come on time. */
export function backdateArrivals(db, number) {
  return db.rows(
    `UPDATE fixes
     SET received_at = fix_at
     WHERE beacon_id = (SELECT id FROM beacons WHERE number = $1)`,
    [number]
  )
}
