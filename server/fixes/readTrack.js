import { checkPositionVisible, isFixVisible } from '../../rules/visibility.js'
import { readBeacon } from '../beacons/readBeacons.js'
import { selectFixes } from './queries.js'

export async function readTrack(context, caller, timeWindow) {
  const beacon = await readBeacon(context, caller)
  checkPositionVisible(beacon)

  const fixes = await selectFixes(context.db, { beaconId: beacon.id, ...timeWindow })
  return fixes.filter(fix => isFixVisible(beacon, fix))
}
