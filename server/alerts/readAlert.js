import { Refusal } from '../../rules/Refusal.js'
import { isFixVisible } from '../../rules/visibility.js'
import { readBeacon } from '../beacons/readBeacons.js'
import { selectDeliveries } from '../deliveries/queries.js'
import { selectRecentFixes } from '../fixes/queries.js'
import { readHandoff } from '../rescue/readHandoff.js'
import { selectAlertOfMember } from './queries.js'

/** To anyone who is no active member of its beacon, an alert does not exist. */
export async function findAlert({ db }, caller) {
  const alert = await selectAlertOfMember(db, caller)
  if (!alert) throw new Refusal(404, 'Alert not found')
  return alert
}

/** All that the Alert screen shows. */
export async function readAlert(context, caller) {
  const alert = await findAlert(context, caller)
  const { beaconId } = alert
  const beacon = await readBeacon(context, { userId: caller.userId, beaconId })
  const recentFixes = await selectRecentFixes(context.db, { beaconId, until: alert.closedAt })

  return {
    ...alert,
    beacon,
    wearer: beacon.wearer,
    lastFixes: recentFixes.filter(fix => isFixVisible(beacon, fix)),
    deliveries: await selectDeliveries(context.db, alert.id),
    handoff: await readHandoff(context, alert)
  }
}
