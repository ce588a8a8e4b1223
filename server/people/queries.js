import { PHOTO_URL } from '../accounts/queries.js'

const MEMBERSHIP_COLUMNS = `
  memberships.id, beacon_id AS "beaconId", user_id AS "userId", role, slot, status,
  invited_at AS "invitedAt"`

/** Someone who declined and is invited again keeps their row. */
export function upsertMembership(db, { beaconId, userId, role, slot, status, now }) {
  return db.row(
    `INSERT INTO memberships (beacon_id, user_id, role, slot, status, invited_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (beacon_id, user_id, role)
       DO UPDATE SET slot = $4, status = $5, invited_at = $6
     RETURNING ${MEMBERSHIP_COLUMNS}`,
    [beaconId, userId, role, slot, status, now]
  )
}

export function selectMembers(db, beaconId) {
  return db.rows(
    `SELECT ${MEMBERSHIP_COLUMNS}, display_name AS "displayName", email, ${PHOTO_URL} AS "photoUrl"
     FROM memberships
     JOIN users ON users.id = user_id
     WHERE beacon_id = $1
     ORDER BY role, invited_at, slot`,
    [beaconId]
  )
}

export function selectOwnMembership(db, { membershipId, userId }) {
  return db.row(
    `SELECT ${MEMBERSHIP_COLUMNS}
     FROM memberships
     WHERE id = $1 AND user_id = $2`,
    [membershipId, userId]
  )
}

export function selectInvitations(db, userId) {
  return db.rows(
    `SELECT ${MEMBERSHIP_COLUMNS}, name AS "beaconName", display_name AS "ownerName"
     FROM memberships
     JOIN beacons ON beacons.id = beacon_id
     JOIN users ON users.id = owner_id
     WHERE user_id = $1 AND status = 'invited'
     ORDER BY invited_at`,
    [userId]
  )
}

/** Returns null when the invitation is gone, or was given the other answer. */
export function updateInvitation(db, { membershipId, status }) {
  return db.row(
    `UPDATE memberships
     SET status = $2
     WHERE id = $1 AND status IN ('invited', $2)
     RETURNING ${MEMBERSHIP_COLUMNS}`,
    [membershipId, status]
  )
}

export function deleteMembership(db, membershipId) {
  return db.rows('DELETE FROM memberships WHERE id = $1', [membershipId])
}

export function selectActiveUsers(db, beaconId) {
  return db.rows(
    `SELECT DISTINCT user_id AS "userId"
     FROM memberships
     WHERE beacon_id = $1 AND status = 'active'`,
    [beaconId]
  )
}
