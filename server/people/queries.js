/** Someone who declined and is invited again keeps their row. */
export function upsertMembership(db, { beaconId, userId, role, slot, status, now }) {
  return db.row(
    `INSERT INTO memberships (beacon_id, user_id, role, slot, status, invited_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (beacon_id, user_id, role)
       DO UPDATE SET slot = $4, status = $5, invited_at = $6
     RETURNING id`,
    [beaconId, userId, role, slot, status, now]
  )
}
