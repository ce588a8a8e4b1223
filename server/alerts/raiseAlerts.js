import { alertThatAbsorbsPress, mayOpenAlert } from '../../rules/alerts.js'
import { hasStalePosition } from '../../rules/staleness.js'
import { tellOfFirstFix, tellOfOpening, tellOfPress } from '../deliveries/tellReferents.js'
import { updateCase } from '../rescue/cases.js'
import { claimAlarm, insertAlert, selectOpenAlerts, stopAwaitingFix } from './queries.js'
import { signalAlert } from './signalAlert.js'

/**
 * Opens the alerts that a report's verdict calls for, and passes on its news of those that were
 * already open. The caller holds the beacon's lock.
 */
export async function raiseAlerts(tx, beaconId, verdict) {
  const { alarm, hasNewLastFix, status } = verdict
  const openAlerts = await selectOpenAlerts(tx.db, [beaconId])
  const isNewAlarm = alarm && (await claimAlarm(tx.db, { beaconId, number: alarm.number }))

  const absorbingAlert = alertThatAbsorbsPress(openAlerts)
  if (isNewAlarm && alarm.type === 'manual' && absorbingAlert) await tellOfPress(tx, absorbingAlert)

  if (hasNewLastFix) {
    for (const alert of openAlerts) await passOnFix(tx, alert)
  }

  const awaitsFix = status.lastFixAt === null || hasStalePosition(status, tx.now())
  const causes = causesIn(verdict, isNewAlarm).filter(({ type }) =>
    mayOpenAlert({ type, openAlerts })
  )
  for (const cause of causes) {
    await tellOfOpening(tx, await insertAlert(tx.db, { beaconId, awaitsFix, ...cause }))
  }

  const hasNews = hasNewLastFix || causes.length > 0
  if (hasNews && openAlerts.length > 0) await updateCase(tx, beaconId)
}

function causesIn({ alarm, firstFixOutsideZone, status }, isNewAlarm) {
  const causes = []
  if (isNewAlarm)
    causes.push({ type: alarm.type, startedAt: alarm.at, startFixAt: status.lastFixAt })
  if (firstFixOutsideZone) {
    const { fixAt } = firstFixOutsideZone
    causes.push({ type: 'zone', startedAt: fixAt, startFixAt: fixAt })
  }
  return causes
}

async function passOnFix(tx, alert) {
  if (await stopAwaitingFix(tx.db, alert.id)) await tellOfFirstFix(tx, alert)
  else await signalAlert(tx, alert)
}
