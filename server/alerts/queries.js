const ALERT_COLUMNS = `
  alerts.id, alerts.beacon_id AS "beaconId", type, state, started_at AS "startedAt",
  start_fix_id::text AS "startFixId", rescue_handoff_at AS "rescueHandoffAt", case_id AS "caseId",
  acknowledged_at AS "acknowledgedAt", acknowledged_by AS "acknowledgedBy",
  (SELECT display_name FROM users WHERE users.id = acknowledged_by) AS "acknowledgedByName",
  closed_at AS "closedAt", close_reason AS "closeReason", closed_by AS "closedBy",
  (SELECT display_name FROM users WHERE users.id = closed_by) AS "closedByName"`

/** Returns false when this alarm number has been acted on before. */
export async function claimAlarm(db, { beaconId, number }) {
  const claimed = await db.row(
    `INSERT INTO alarms (beacon_id, number)
     VALUES ($1, $2)
     ON CONFLICT DO NOTHING
     RETURNING number`,
    [beaconId, number]
  )
  return claimed !== null
}

export function insertAlert(db, { beaconId, type, startedAt, startFixAt, awaitedFix }) {
  return db.row(
    `INSERT INTO alerts (beacon_id, type, started_at, start_fix_id, awaited_fix)
     VALUES ($1, $2, $3, (SELECT id FROM fixes WHERE beacon_id = $1 AND fix_at = $4), $5)
     RETURNING ${ALERT_COLUMNS}`,
    [beaconId, type, startedAt, startFixAt, awaitedFix]
  )
}

/** Returns false when the alert was waiting for no fix, or already for this kind. */
export async function updateAwaitedFix(db, { alertId, awaitedFix }) {
  const alert = await db.row(
    `UPDATE alerts
     SET awaited_fix = $2
     WHERE id = $1 AND awaited_fix IS NOT NULL AND awaited_fix IS DISTINCT FROM $2
     RETURNING id`,
    [alertId, awaitedFix]
  )
  return alert !== null
}

export function selectOpenAlerts(db, beaconIds) {
  return db.rows(
    `SELECT ${ALERT_COLUMNS}
     FROM alerts
     WHERE beacon_id = ANY ($1) AND state <> 'closed'
     ORDER BY started_at, type`,
    [beaconIds]
  )
}

export function selectAlerts(db, { beaconId, since, until }) {
  return db.rows(
    `SELECT ${ALERT_COLUMNS}
     FROM alerts
     WHERE beacon_id = $1 AND started_at BETWEEN $2 AND coalesce($3::timestamptz, 'infinity')
     ORDER BY started_at, type`,
    [beaconId, since, until]
  )
}

export function selectAlertOfMember(db, { alertId, userId }) {
  return db.row(
    `SELECT ${ALERT_COLUMNS}
     FROM alerts
     WHERE id = $1
       AND beacon_id IN (SELECT beacon_id FROM memberships WHERE user_id = $2 AND status = 'active')`,
    [alertId, userId]
  )
}

/** Returns null when the alert was already acknowledged or closed. */
export function markAcknowledged(db, { alertId, userId, now }) {
  return db.row(
    `UPDATE alerts
     SET state = 'acknowledged', acknowledged_by = $2, acknowledged_at = $3
     WHERE id = $1 AND state = 'active'
     RETURNING ${ALERT_COLUMNS}`,
    [alertId, userId, now]
  )
}

/** Returns null when the alert was already closed. */
export function markClosed(db, { alertId, userId, reason, now }) {
  return db.row(
    `UPDATE alerts
     SET state = 'closed', closed_by = $2, close_reason = $3, closed_at = $4
     WHERE id = $1 AND state <> 'closed'
     RETURNING ${ALERT_COLUMNS}`,
    [alertId, userId, reason, now]
  )
}
