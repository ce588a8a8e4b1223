import { mayOpenAlert } from '../../rules/alerts.js'
import { claimAlarm, insertAlert, selectOpenAlerts } from './queries.js'

/** Opens the alerts that a report's verdict calls for. The caller holds the beacon's lock. */
export async function raiseAlerts(tx, beaconId, { alarm, firstFixOutsideZone, status }) {
  // The alarm goes first, so that a zone alert from the same report cannot hold a press back.
  if (alarm && (await claimAlarm(tx.db, { beaconId, number: alarm.number }))) {
    const start = { startedAt: alarm.at, startFixAt: status.lastFixAt }
    await openAlert(tx, { beaconId, type: alarm.type, ...start })
  }

  if (firstFixOutsideZone) {
    const { fixAt } = firstFixOutsideZone
    await openAlert(tx, { beaconId, type: 'zone', startedAt: fixAt, startFixAt: fixAt })
  }
}

async function openAlert(tx, cause) {
  const openAlerts = await selectOpenAlerts(tx.db, [cause.beaconId])
  if (mayOpenAlert({ type: cause.type, openAlerts })) await insertAlert(tx.db, cause)
}
