const UNIQUE_VIOLATION = '23505'

export const PHOTO_URL = `(SELECT '/photos/' || photos.id FROM photos WHERE photos.user_id = users.id)`

export function upsertUser(db, { provider, subject, displayName }) {
  return db.row(
    `INSERT INTO users (provider, subject, display_name)
     VALUES ($1, $2, $3)
     ON CONFLICT (provider, subject)
       DO UPDATE SET display_name = coalesce(users.display_name, excluded.display_name)
     RETURNING id, email`,
    [provider, subject, displayName]
  )
}

export function selectUser(db, userId) {
  return db.row(
    `SELECT id, display_name AS "displayName", email, phone_e164 AS "phoneE164",
            gear_note AS "gearNote", language, time_zone AS "timeZone", created_at AS "createdAt",
            ${PHOTO_URL} AS "photoUrl"
     FROM users
     WHERE id = $1`,
    [userId]
  )
}

/** Returns false when the address belongs to another account. */
export async function claimEmail(db, { userId, email }) {
  try {
    await db.rows('UPDATE users SET email = $2 WHERE id = $1', [userId, email])
    return true
  } catch (error) {
    if (error.code === UNIQUE_VIOLATION) return false
    throw error
  }
}

export function insertSession(db, { userId, tokenHash }) {
  return db.rows('INSERT INTO sessions (user_id, token_hash) VALUES ($1, $2)', [userId, tokenHash])
}

export function selectSession(db, tokenHash) {
  return db.row('SELECT id, user_id AS "userId" FROM sessions WHERE token_hash = $1', [tokenHash])
}

export function deleteSession(db, sessionId) {
  return db.rows('DELETE FROM sessions WHERE id = $1', [sessionId])
}
