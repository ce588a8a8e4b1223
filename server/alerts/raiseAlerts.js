import { mayOpenAlert } from '../../rules/alerts.js'
import { updateCase } from '../rescue/cases.js'
import { claimAlarm, insertAlert, selectOpenAlerts } from './queries.js'

/**
 * Opens the alerts that a report's verdict calls for, and passes on its news of those that were
 * already open. The caller holds the beacon's lock.
 */
export async function raiseAlerts(tx, beaconId, verdict) {
  const { alarm, firstFixOutsideZone, hasNewLastFix, status } = verdict
  const openAlerts = await selectOpenAlerts(tx.db, [beaconId])
  const isNewAlarm = alarm && (await claimAlarm(tx.db, { beaconId, number: alarm.number }))

  const causes = []
  if (isNewAlarm)
    causes.push({ type: alarm.type, startedAt: alarm.at, startFixAt: status.lastFixAt })
  if (firstFixOutsideZone) {
    const { fixAt } = firstFixOutsideZone
    causes.push({ type: 'zone', startedAt: fixAt, startFixAt: fixAt })
  }

  const openings = causes.filter(({ type }) => mayOpenAlert({ type, openAlerts }))
  for (const cause of openings) await insertAlert(tx.db, { beaconId, ...cause })

  const hasNews = hasNewLastFix || openings.length > 0
  if (hasNews && openAlerts.length > 0) await updateCase(tx, beaconId)
}
