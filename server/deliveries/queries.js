/** The active referents, with their saved preferences and which channels can reach them. */
export function selectReferents(db, beaconIds) {
  return db.rows(
    `SELECT memberships.id AS "membershipId", beacon_id AS "beaconId", user_id AS "userId",
            (SELECT coalesce(json_agg(pref), '[]')
             FROM (SELECT alert_type AS "alertType", email, sms, push
                   FROM channel_prefs
                   WHERE membership_id = memberships.id) AS pref) AS "savedPrefs",
            email IS NOT NULL AS "hasEmail",
            phone_e164 IS NOT NULL AS "hasNumber",
            EXISTS (SELECT
                    FROM push_tokens
                    JOIN sessions ON sessions.id = session_id
                    WHERE sessions.user_id = users.id AND platform = 'android') AS "hasAndroidPush"
     FROM memberships
     JOIN users ON users.id = user_id
     WHERE beacon_id = ANY ($1) AND role = 'referent' AND status = 'active'
     ORDER BY slot`,
    [beaconIds]
  )
}

export function upsertChannelPref(db, membershipId, { alertType, email, sms, push }) {
  return db.rows(
    `INSERT INTO channel_prefs (membership_id, alert_type, email, sms, push)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (membership_id, alert_type) DO UPDATE SET email = $3, sms = $4, push = $5`,
    [membershipId, alertType, email, sms, push]
  )
}

export function insertDeliveries(
  db,
  { alertId, occasion, pressedAt, expiresAt = 'infinity', recipients, now }
) {
  return db.rows(
    `INSERT INTO deliveries (alert_id, occasion, pressed_at, queued_at, expires_at,
                             membership_id, user_id, channel)
     SELECT $1, $2, $3, $4, $5, "membershipId", "userId", channel
     FROM json_to_recordset($6) AS recipient ("membershipId" uuid, "userId" uuid, channel text)
     RETURNING id, channel`,
    [alertId, occasion, pressedAt, now, expiresAt, JSON.stringify(recipients)]
  )
}

/** What a message says as of now, and to whom. Null once its referent has been removed. */
export function selectMessage(db, deliveryId) {
  return db.row(
    `SELECT deliveries.id AS "deliveryId", channel, occasion, deliveries.status,
            queued_at AS "queuedAt", expires_at AS "expiresAt", pressed_at AS "pressedAt",
            referent.email, referent.phone_e164 AS "phoneE164", referent.language,
            referent.time_zone AS "timeZone",
            alerts.id AS "alertId", type, started_at AS "startedAt", close_reason AS "closeReason",
            beacons.id AS "beaconId", reported_interval_min AS "intervalMin",
            coalesce(wearer.display_name, beacons.name) AS name, wearer.gear_note AS "gearNote",
            fix_at AS "fixAt", lat, lon,
            ARRAY(SELECT type::text
                  FROM alerts
                  WHERE beacon_id = beacons.id AND state <> 'closed'
                  ORDER BY started_at) AS "openTypes"
     FROM deliveries
     JOIN users AS referent ON referent.id = deliveries.user_id
     JOIN alerts ON alerts.id = alert_id
     JOIN beacons ON beacons.id = alerts.beacon_id
     LEFT JOIN fixes ON fixes.beacon_id = beacons.id AND fix_at = last_fix_at
     LEFT JOIN memberships AS wearing
       ON wearing.beacon_id = beacons.id AND wearing.role = 'wearer' AND wearing.status = 'active'
     LEFT JOIN users AS wearer ON wearer.id = wearing.user_id
     WHERE deliveries.id = $1`,
    [deliveryId]
  )
}

/** The pushes that each of these sessions has yet to confirm, with its index in the list. */
export function selectUnconfirmedPushes(db, { sessions, now }) {
  return db.rows(
    `SELECT deliveries.id AS "deliveryId", ordinality - 1 AS "sessionIndex"
     FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY AS session (id, user_id)
     JOIN deliveries USING (user_id)
     WHERE channel = 'push' AND expires_at > $3 AND session.id <> ALL (confirmed_by)
     ORDER BY number`,
    [sessions.map(({ id }) => id), sessions.map(({ userId }) => userId), now]
  )
}

export function updateStatus(db, { deliveryId, status }) {
  return db.rows('UPDATE deliveries SET status = $2 WHERE id = $1', [deliveryId, status])
}

/** Does nothing for a delivery that is not a push to this session's user. */
export function confirmPush(db, { deliveryId, session }) {
  return db.rows(
    `UPDATE deliveries
     SET status = 'delivered', confirmed_by = array_append(confirmed_by, $3::uuid)
     WHERE id = $1 AND channel = 'push' AND user_id = $2 AND $3 <> ALL (confirmed_by)`,
    [deliveryId, session.userId, session.id]
  )
}

export function expireDeliveries(db, { alertId, now }) {
  return db.rows(
    `UPDATE deliveries
     SET expires_at = $2, status = CASE status WHEN 'sending' THEN 'dropped' ELSE status END
     WHERE alert_id = $1`,
    [alertId, now]
  )
}

export function selectDeliveries(db, alertId) {
  return db.rows(
    `SELECT deliveries.id, user_id AS "userId", display_name AS "displayName", channel, occasion,
            status, queued_at AS "queuedAt"
     FROM deliveries
     JOIN users ON users.id = user_id
     WHERE alert_id = $1
     ORDER BY number`,
    [alertId]
  )
}
