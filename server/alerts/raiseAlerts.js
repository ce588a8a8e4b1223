import { blockingAlert } from '../../rules/alerts.js'
import { hasStalePosition } from '../../rules/staleness.js'
import { tellOfFirstFix, tellOfOpening, tellOfPress } from '../deliveries/tellReferents.js'
import { updateCase } from '../rescue/cases.js'
import { claimAlarm, insertAlert, selectOpenAlerts, updateAwaitedFix } from './queries.js'
import { signalAlert } from './signalAlert.js'

/**
 * Opens the alerts that a report's verdict calls for, and passes on its news of those that were
 * already open. The caller holds the beacon's lock.
 */
export async function raiseAlerts(tx, beaconId, verdict) {
  const { hasNewLastFix, status } = verdict
  const openAlerts = await selectOpenAlerts(tx.db, [beaconId])
  const isPositionFresh = status.lastFixAt !== null && !hasStalePosition(status, tx.now())
  let hasNews = hasNewLastFix

  for (const cause of await claimCauses(tx, beaconId, verdict)) {
    const blocking = blockingAlert({ type: cause.type, openAlerts })
    if (!blocking) {
      const awaitedFix = isPositionFresh ? null : 'any'
      await tellOfOpening(tx, await insertAlert(tx.db, { beaconId, awaitedFix, ...cause }))
      hasNews = true
    } else if (cause.type === 'manual') {
      await tellOfPress(tx, blocking, cause.startedAt)
    }
  }

  if (hasNewLastFix) {
    for (const alert of openAlerts) await passOnFix(tx, alert, isPositionFresh)
  }
  if (hasNews && openAlerts.some(alert => alert.caseId)) await updateCase(tx, beaconId)
}

async function claimCauses(tx, beaconId, { alarm, firstFixOutsideZone, status }) {
  const causes = []
  if (alarm && (await claimAlarm(tx.db, { beaconId, number: alarm.number }))) {
    causes.push({ type: alarm.type, startedAt: alarm.at, startFixAt: status.lastFixAt })
  }
  if (firstFixOutsideZone) {
    const { fixAt } = firstFixOutsideZone
    causes.push({ type: 'zone', startedAt: fixAt, startFixAt: fixAt })
  }
  return causes
}

// A backlog comes oldest first. If the first fix is itself stale, the first fresh one is told of too.
async function passOnFix(tx, alert, isFresh) {
  const wasAwaited = await updateAwaitedFix(tx.db, {
    alertId: alert.id,
    awaitedFix: isFresh ? null : 'fresh'
  })
  if (wasAwaited) await tellOfFirstFix(tx, alert)
  else await signalAlert(tx, alert)
}
