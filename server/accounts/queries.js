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
            ${PHOTO_URL} AS "photoUrl",
            (SELECT nullif(email_changes.email, users.email)
             FROM email_changes
             WHERE user_id = users.id) AS "pendingEmail"
     FROM users
     WHERE id = $1`,
    [userId]
  )
}

export function selectUserByEmail(db, email) {
  return db.row('SELECT id FROM users WHERE email = $1', [email])
}

/** Fields that are left out stay as they are. Only the gear note can be emptied. */
export function updateUser(db, userId, { displayName, phoneE164, language, timeZone, gearNote }) {
  return db.rows(
    `UPDATE users
     SET display_name = coalesce($2, display_name),
         phone_e164 = coalesce($3, phone_e164),
         language = coalesce($4, language),
         time_zone = coalesce($5, time_zone),
         gear_note = CASE WHEN $6 THEN $7 ELSE gear_note END
     WHERE id = $1`,
    [userId, displayName, phoneE164, language, timeZone, gearNote !== undefined, gearNote]
  )
}

export function deleteUser(db, userId) {
  return db.rows('DELETE FROM users WHERE id = $1', [userId])
}

export function upsertEmailChange(db, { userId, email, codeHash, now }) {
  return db.rows(
    `INSERT INTO email_changes (user_id, email, code_hash, sent_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id) DO UPDATE SET email = $2, code_hash = $3, sent_at = $4`,
    [userId, email, codeHash, now]
  )
}

export function selectEmailChange(db, userId) {
  return db.row(
    `SELECT email, code_hash AS "codeHash", sent_at AS "sentAt"
     FROM email_changes
     WHERE user_id = $1`,
    [userId]
  )
}

export function deleteEmailChange(db, userId) {
  return db.rows('DELETE FROM email_changes WHERE user_id = $1', [userId])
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

export function selectLiveSessions(db, sessionIds) {
  return db.rows('SELECT id FROM sessions WHERE id = ANY ($1)', [sessionIds])
}

export function upsertPushToken(db, { sessionId, token, platform }) {
  return db.rows(
    `INSERT INTO push_tokens (session_id, token, platform)
     VALUES ($1, $2, $3)
     ON CONFLICT (session_id) DO UPDATE SET token = $2, platform = $3`,
    [sessionId, token, platform]
  )
}

export function deletePushToken(db, sessionId) {
  return db.rows('DELETE FROM push_tokens WHERE session_id = $1', [sessionId])
}

export function deleteSession(db, sessionId) {
  return db.rows('DELETE FROM sessions WHERE id = $1', [sessionId])
}

export function upsertPhoto(db, { userId, jpeg }) {
  return db.rows(
    `INSERT INTO photos (user_id, jpeg)
     VALUES ($1, $2)
     ON CONFLICT (user_id) DO UPDATE SET id = excluded.id, jpeg = excluded.jpeg`,
    [userId, jpeg]
  )
}

export function deletePhoto(db, userId) {
  return db.rows('DELETE FROM photos WHERE user_id = $1', [userId])
}

/** A photo is for its own person, and for those who share a beacon with them. */
export function selectPhotoForViewer(db, { photoId, userId }) {
  return db.row(
    `SELECT jpeg
     FROM photos
     WHERE id = $1 AND (user_id = $2 OR EXISTS (
       SELECT
       FROM memberships AS subject
       JOIN memberships AS viewer USING (beacon_id, status)
       WHERE subject.user_id = photos.user_id AND viewer.user_id = $2 AND status = 'active'
     ))`,
    [photoId, userId]
  )
}
