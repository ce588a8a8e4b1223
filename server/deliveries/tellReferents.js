import { enabledChannels } from '../../rules/channels.js'
import { MINUTE_MS } from '../../rules/time.js'
import { selectOpenAlerts } from '../alerts/queries.js'
import { signalAlert } from '../alerts/signalAlert.js'
import { lockBeacon } from '../beacons/queries.js'
import { inTransaction } from '../db/database.js'
import { dropUnsent, insertDeliveries, selectRecentlyTold } from './queries.js'
import { readReferents } from './referents.js'

// Who is told what, and when. Deliveries are queued in the transaction that holds the beacon's lock.

const REMINDER_DELAYS_MS = [2 * MINUTE_MS, 5 * MINUTE_MS]
const QUIET_AFTER_MESSAGE_MS = 10 * MINUTE_MS

export async function tellOfOpening(tx, alert) {
  const data = { alertId: alert.id, beaconId: alert.beaconId }
  await tellAll(tx, alert, 'opened')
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
    if (alert?.state === 'active') await tellAll(tx, alert, 'unacknowledged')
  })
}

export function tellOfFirstFix(tx, alert) {
  return tellAll(tx, alert, 'firstFix')
}

/** For a press that opened no alert. A forgotten or muted alert must not silence the bracelet. */
export async function tellOfPress(tx, alert) {
  const since = new Date(tx.now() - QUIET_AFTER_MESSAGE_MS)
  const told = await selectRecentlyTold(tx.db, { alertId: alert.id, since })
  const toldIds = told.map(({ membershipId }) => membershipId)

  const all = await readReferents(tx.db, [alert.beaconId])
  const referents = all.filter(({ membershipId }) => !toldIds.includes(membershipId))
  await queueDeliveries(tx, { alert, occasion: 'press', referents, channelsOf: 'manual' })
}

export async function tellOfClosing(tx, alert) {
  await dropUnsent(tx.db, alert.id)
  await tellAll(tx, alert, 'closed')
}

async function tellAll(tx, alert, occasion) {
  const referents = await readReferents(tx.db, [alert.beaconId])
  await queueDeliveries(tx, { alert, occasion, referents, channelsOf: alert.type })
}

async function queueDeliveries(tx, { alert, occasion, referents, channelsOf }) {
  const recipients = referents.flatMap(({ membershipId, prefs }) =>
    enabledChannels(prefs, channelsOf).map(channel => ({ membershipId, channel }))
  )
  const deliveries = await insertDeliveries(tx.db, {
    alertId: alert.id,
    occasion,
    recipients,
    now: tx.now()
  })

  // A push needs no job: whichever process holds the phone's socket sends it until it is confirmed.
  const byGateway = deliveries.filter(({ channel }) => channel !== 'push')
  await tx.jobs.add(
    tx.db,
    byGateway.map(({ id, channel }) => ({ queue: channel, data: { deliveryId: id } }))
  )
  await signalAlert(tx, alert)
}
