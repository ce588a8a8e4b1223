import { isFixVisible } from '../../rules/visibility.js'
import { readBeacon } from '../beacons/readBeacons.js'
import { selectFixesById } from '../fixes/queries.js'
import { selectAlerts } from './queries.js'

export async function readAlertHistory(context, caller, timeWindow) {
  const beacon = await readBeacon(context, caller)
  const alerts = await selectAlerts(context.db, { beaconId: beacon.id, ...timeWindow })
  const startFixes = await selectFixesById(
    context.db,
    alerts.map(alert => alert.startFixId)
  )
  const visibleFixes = startFixes.filter(fix => isFixVisible(beacon, fix))

  return alerts.map(alert => ({
    ...alert,
    startFix: visibleFixes.find(fix => fix.id === alert.startFixId) ?? null
  }))
}
