import { PHOTO_URL } from '../accounts/queries.js'

/** Returns null when the beacon is already known. */
export function insertBeacon(db, { number, serial, codeHash, sealedKey, simNumber, firmware }) {
  return db.row(
    `WITH beacon AS (
       INSERT INTO beacons (number, serial, code_hash, sealed_key, sim_number, firmware)
       VALUES ($1, $2, $3, $4, $5, $6)
       ON CONFLICT (number) DO NOTHING
       RETURNING id
     )
     INSERT INTO beacon_settings (beacon_id)
     SELECT id FROM beacon
     RETURNING beacon_id AS id`,
    [number, serial, codeHash, sealedKey, simNumber, firmware]
  )
}

export function selectFactoryRecord(db, number) {
  return db.row(
    `SELECT id, code_hash AS "codeHash", sealed_key AS "sealedKey", sim_number AS "simNumber"
     FROM beacons
     WHERE number = $1`,
    [number]
  )
}

/** Every change to a beacon, its people or its alerts takes this lock first. */
export function lockBeacon(db, beaconId) {
  return db.row(
    `SELECT owner_id AS "ownerId"
     FROM beacons
     WHERE id = $1
     FOR NO KEY UPDATE`,
    [beaconId]
  )
}

/** Always in the same order, so that two such calls cannot deadlock. */
export function lockBeaconsOfUser(db, userId) {
  return db.rows(
    `SELECT id
     FROM beacons
     WHERE id IN (SELECT beacon_id FROM memberships WHERE user_id = $1)
     ORDER BY id
     FOR NO KEY UPDATE`,
    [userId]
  )
}

/** A beacon with a subscription has been linked before, so what it recorded until now is not the new owner's. */
export function markLinked(db, { beaconId, userId, now }) {
  return db.rows(
    `UPDATE beacons
     SET owner_id = $2,
         name = serial,
         erased_at = CASE WHEN subscription_ends_at IS NOT NULL THEN $3::timestamptz END,
         subscription_ends_at = coalesce(subscription_ends_at, $3::timestamptz + interval '1 year')
     WHERE id = $1`,
    [beaconId, userId, now]
  )
}

/** After a lapse, the year runs from today. Returns null for a beacon that was never linked. */
export function addSubscriptionYear(db, { beaconId, now }) {
  return db.row(
    `UPDATE beacons
     SET subscription_ends_at = greatest(subscription_ends_at, $2::timestamptz) + interval '1 year'
     WHERE id = $1 AND subscription_ends_at IS NOT NULL
     RETURNING serial, subscription_ends_at AS "subscriptionEndsAt"`,
    [beaconId, now]
  )
}

export async function markUnlinked(db, beaconId) {
  await db.rows('DELETE FROM memberships WHERE beacon_id = $1', [beaconId])
  await db.rows(
    `UPDATE beacons
     SET owner_id = NULL, name = NULL, powered_on = false, battery_pct = NULL
     WHERE id = $1`,
    [beaconId]
  )
}

export function updateName(db, { beaconId, name }) {
  return db.rows('UPDATE beacons SET name = $2 WHERE id = $1', [beaconId, name])
}

export async function updateOwner(db, { beaconId, userId }) {
  await db.rows('UPDATE beacons SET owner_id = $2 WHERE id = $1', [beaconId, userId])
  await db.rows(
    `UPDATE memberships
     SET user_id = $2
     WHERE beacon_id = $1 AND role = 'owner'`,
    [beaconId, userId]
  )
}

export async function deleteTrack(db, { beaconId, now }) {
  await db.rows('DELETE FROM alerts WHERE beacon_id = $1', [beaconId])
  await db.rows('DELETE FROM fixes WHERE beacon_id = $1', [beaconId])
  await db.rows(
    `UPDATE beacons
     SET last_fix_at = NULL, erased_at = $2
     WHERE id = $1`,
    [beaconId, now]
  )
}

export function resetSharing(db, beaconId) {
  return db.rows('UPDATE beacon_settings SET share_mode = DEFAULT WHERE beacon_id = $1', [beaconId])
}

/** The beacons that the user is an active member of: all of them, or only `beaconId`. */
export function selectBeaconsOfUser(db, { userId, beaconId = null }) {
  return db.rows(
    `SELECT beacons.id, serial, name, owner_id AS "ownerId", firmware,
            subscription_ends_at AS "subscriptionEndsAt", powered_on AS "poweredOn",
            battery_pct AS "batteryPct", reported_interval_min AS "reportedIntervalMin",
            array_agg(role::text ORDER BY role) AS roles
     FROM memberships
     JOIN beacons ON beacons.id = memberships.beacon_id
     WHERE user_id = $1 AND status = 'active' AND ($2::uuid IS NULL OR beacon_id = $2)
     GROUP BY beacons.id
     ORDER BY lower(name), serial`,
    [userId, beaconId]
  )
}

export function selectSettings(db, beaconIds) {
  return db.rows(
    `SELECT beacon_id AS "beaconId", version, gps_interval_min AS "gpsIntervalMin",
            immobility_enabled AS "immobilityEnabled", share_mode AS "shareMode",
            zone_enabled AS "zoneEnabled", zone_lat AS "zoneLat", zone_lon AS "zoneLon",
            zone_radius_m AS "zoneRadiusM", updated_at AS "updatedAt", updated_by AS "updatedBy",
            users.display_name AS "updatedByName",
            CASE WHEN applied_version = version THEN 'applied' ELSE 'pending' END AS "syncState"
     FROM beacon_settings
     JOIN beacons ON beacons.id = beacon_id
     LEFT JOIN users ON users.id = updated_by
     WHERE beacon_id = ANY ($1)`,
    [beaconIds]
  )
}

export function selectWearers(db, beaconIds) {
  return db.rows(
    `SELECT beacon_id AS "beaconId", users.id, display_name AS "displayName",
            gear_note AS "gearNote", ${PHOTO_URL} AS "photoUrl"
     FROM memberships
     JOIN users ON users.id = user_id
     WHERE beacon_id = ANY ($1) AND role = 'wearer' AND status = 'active'`,
    [beaconIds]
  )
}

export function selectCommandTarget(db, beaconId) {
  return db.row(
    `SELECT number, sealed_key AS "sealedKey", sim_number AS "simNumber",
            version AS "settingsVersion", gps_interval_min AS "gpsIntervalMin",
            immobility_enabled AS "immobilityEnabled"
     FROM beacons
     JOIN beacon_settings ON beacon_id = id
     WHERE id = $1`,
    [beaconId]
  )
}

/** Returns false when a save with this key has been made before. */
export async function claimSettingsSave(db, { beaconId, idempotencyKey }) {
  const claimed = await db.row(
    `INSERT INTO settings_saves (beacon_id, key_hash)
     VALUES ($1, sha256(convert_to($2, 'UTF8')))
     ON CONFLICT DO NOTHING
     RETURNING beacon_id`,
    [beaconId, idempotencyKey]
  )
  return claimed !== null
}

/** Stores the settings as a new version. */
export function updateSettings(db, { beaconId, settings, userId, now }) {
  return db.rows(
    `UPDATE beacon_settings
     SET version = version + 1, updated_by = $2, updated_at = $3, gps_interval_min = $4,
         immobility_enabled = $5, share_mode = $6, zone_enabled = $7, zone_lat = $8, zone_lon = $9,
         zone_radius_m = $10
     WHERE beacon_id = $1`,
    [
      beaconId,
      userId,
      now,
      settings.gpsIntervalMin,
      settings.immobilityEnabled,
      settings.shareMode,
      settings.zoneEnabled,
      settings.zoneLat,
      settings.zoneLon,
      settings.zoneRadiusM
    ]
  )
}
