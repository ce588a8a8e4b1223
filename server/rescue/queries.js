const CASE_COLUMNS = 'id, beacon_id AS "beaconId"'

/** A person's repeat changes nothing. The first handoff dates the alert. */
export function insertHandoff(db, { alertId, userId, handoffAt }) {
  return db.rows(
    `WITH handoff AS (
       INSERT INTO handoffs (alert_id, user_id, handoff_at)
       VALUES ($1, $2, $3)
       ON CONFLICT DO NOTHING
     )
     UPDATE alerts
     SET rescue_handoff_at = coalesce(rescue_handoff_at, $3)
     WHERE id = $1`,
    [alertId, userId, handoffAt]
  )
}

export function selectOpenCase(db, beaconId) {
  return db.row(
    `SELECT ${CASE_COLUMNS}
     FROM rescue_cases
     WHERE beacon_id = $1 AND closed_at IS NULL`,
    [beaconId]
  )
}

export function insertCase(db, { beaconId, now }) {
  return db.row(
    `INSERT INTO rescue_cases (beacon_id, opened_at)
     VALUES ($1, $2)
     RETURNING ${CASE_COLUMNS}`,
    [beaconId, now]
  )
}

export function markCaseClosed(db, { beaconId, now }) {
  return db.row(
    `UPDATE rescue_cases
     SET closed_at = $2
     WHERE beacon_id = $1 AND closed_at IS NULL
     RETURNING ${CASE_COLUMNS}`,
    [beaconId, now]
  )
}

export function attachHandoff(db, { caseId, alertId, userId }) {
  return db.rows(
    `WITH handoff AS (
       UPDATE handoffs SET case_id = $1 WHERE alert_id = $2 AND user_id = $3
     )
     UPDATE alerts SET case_id = $1 WHERE id = $2`,
    [caseId, alertId, userId]
  )
}

export function attachOpenAlerts(db, { id, beaconId }) {
  return db.rows(
    `UPDATE alerts
     SET case_id = $1
     WHERE beacon_id = $2 AND state <> 'closed' AND case_id IS NULL`,
    [id, beaconId]
  )
}

export function selectCaseSubject(db, beaconId) {
  return db.row(
    `SELECT serial, battery_pct AS "batteryPct", reported_interval_min AS "reportedIntervalMin",
            wearer.display_name AS "wearerName", wearer.phone_e164 AS "wearerPhone",
            wearer.gear_note AS "gearNote",
            owner.display_name AS "ownerName", owner.phone_e164 AS "ownerPhone"
     FROM beacons
     JOIN users AS owner ON owner.id = owner_id
     LEFT JOIN memberships ON beacon_id = beacons.id AND role = 'wearer' AND status = 'active'
     LEFT JOIN users AS wearer ON wearer.id = memberships.user_id
     WHERE beacons.id = $1`,
    [beaconId]
  )
}

export function selectCaseAlerts(db, caseId) {
  return db.rows(
    `SELECT id, type, state, started_at AS "startedAt"
     FROM alerts
     WHERE case_id = $1
     ORDER BY started_at, type`,
    [caseId]
  )
}

export function selectCaseCallers(db, caseId) {
  return db.rows(
    `SELECT display_name AS "displayName", phone_e164 AS "phoneE164"
     FROM handoffs
     JOIN users ON users.id = user_id
     WHERE case_id = $1
     GROUP BY users.id
     ORDER BY min(handoff_at)`,
    [caseId]
  )
}

export function selectCaseMessages(db, caseId) {
  return db.rows(
    `SELECT id, sent_at AS "sentAt", accepted_at AS "acceptedAt"
     FROM rescue_messages
     WHERE case_id = $1
     ORDER BY number`,
    [caseId]
  )
}

/** Who pressed "Call sea rescue", for this alert or for another of its case. */
export function selectAlertCallers(db, { id, caseId }) {
  return db.rows(
    `SELECT user_id AS "userId", display_name AS "displayName", min(handoff_at) AS "handoffAt"
     FROM handoffs
     LEFT JOIN users ON users.id = user_id
     WHERE alert_id = $1 OR case_id = $2
     GROUP BY user_id, display_name
     ORDER BY min(handoff_at)`,
    [id, caseId]
  )
}

export function insertMessage(db, { id, caseId, sentAt, xml }) {
  return db.rows(
    `INSERT INTO rescue_messages (id, case_id, sent_at, xml)
     VALUES ($1, $2, $3, $4)`,
    [id, caseId, sentAt, xml]
  )
}

export function selectOldestUnaccepted(db, caseId) {
  return db.row(
    `SELECT id, xml
     FROM rescue_messages
     WHERE case_id = $1 AND accepted_at IS NULL
     ORDER BY number
     LIMIT 1`,
    [caseId]
  )
}

/** Returns false when another attempt had already been accepted. */
export async function markMessageAccepted(db, { messageId, now }) {
  const message = await db.row(
    `UPDATE rescue_messages
     SET accepted_at = $2, xml = NULL
     WHERE id = $1 AND accepted_at IS NULL
     RETURNING id`,
    [messageId, now]
  )
  return message !== null
}
