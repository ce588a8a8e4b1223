import { enabledChannels } from '../../rules/channels.js'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../rules/time.js'
import { selectOpenAlerts } from '../alerts/queries.js'
import { signalAlert } from '../alerts/signalAlert.js'
import { lockBeacon } from '../beacons/queries.js'
import { inTransaction } from '../db/database.js'
import { expireDeliveries, insertDeliveries, selectDeliveries } from './queries.js'
import { readReferents } from './referents.js'

// Who is told what, and when. Deliveries are queued in the transaction that holds the beacon's lock.

const REMINDER_DELAYS_MS = [2 * MINUTE_MS, 5 * MINUTE_MS]
const CLOSING_NOTICE_LIFE_MS = HOUR_MS

// For how long a message, by its status, spares its referent the news of a further press.
const QUIET_MS = {
  delivered: 10 * MINUTE_MS,
  sent: 10 * MINUTE_MS,
  sending: 15 * SECOND_MS,
  failed: 0
}

export async function tellOfOpening(tx, alert) {
  const data = { alertId: alert.id, beaconId: alert.beaconId }
  await queueDeliveries(tx, alert, { occasion: 'opened' })
  await tx.jobs.add(
    tx.db,
    REMINDER_DELAYS_MS.map(delayMs => ({ queue: 'reminder', data, delayMs }))
  )
}

export function remindIfUnacknowledged(context, { alertId, beaconId }) {
  return inTransaction(context, async tx => {
    await lockBeacon(tx.db, beaconId)
    const openAlerts = await selectOpenAlerts(tx.db, [beaconId])
    const alert = openAlerts.find(({ id }) => id === alertId)
    if (alert?.state === 'active') await queueDeliveries(tx, alert, { occasion: 'unacknowledged' })
  })
}

export function tellOfFirstFix(tx, alert) {
  return queueDeliveries(tx, alert, { occasion: 'firstFix' })
}

/** For a press that opened no alert. A forgotten or muted alert must not silence the bracelet. */
export async function tellOfPress(tx, alert, pressedAt) {
  const earlier = await selectDeliveries(tx.db, alert.id)
  const recent = earlier.filter(({ queuedAt, status }) => tx.now() - queuedAt < QUIET_MS[status])

  function channelsOf({ userId, prefs }) {
    const wasJustTold = recent.some(delivery => delivery.userId === userId)
    return wasJustTold ? [] : enabledChannels(prefs, 'manual')
  }

  await queueDeliveries(tx, alert, { occasion: 'press', pressedAt, channelsOf })
}

export async function tellOfClosing(tx, alert) {
  const earlier = await selectDeliveries(tx.db, alert.id)

  // Someone who muted this type of alert may still have been told of a press during it.
  function channelsOf({ userId, prefs }) {
    const wasToldOfPress = earlier.some(each => each.userId === userId && each.occasion === 'press')
    return enabledChannels(prefs, wasToldOfPress ? 'manual' : alert.type)
  }

  const expiresAt = new Date(alert.closedAt.getTime() + CLOSING_NOTICE_LIFE_MS)
  await expireDeliveries(tx.db, { alertId: alert.id, now: alert.closedAt })
  await queueDeliveries(tx, alert, { occasion: 'closed', expiresAt, channelsOf })
}

async function queueDeliveries(
  tx,
  alert,
  { channelsOf = ({ prefs }) => enabledChannels(prefs, alert.type), ...message }
) {
  const referents = await readReferents(tx.db, [alert.beaconId])
  const recipients = referents.flatMap(({ membershipId, userId, prefs }) =>
    channelsOf({ userId, prefs }).map(channel => ({ membershipId, userId, channel }))
  )
  const deliveries = await insertDeliveries(tx.db, {
    ...message,
    alertId: alert.id,
    recipients,
    now: tx.now()
  })

  // A push needs no job: whichever process holds the phone's socket sends it until it is confirmed.
  const jobs = deliveries
    .filter(({ channel }) => channel !== 'push')
    .map(({ id, channel }) => ({ queue: channel, data: { deliveryId: id } }))
  await tx.jobs.add(tx.db, jobs)
  await signalAlert(tx, alert)
}
