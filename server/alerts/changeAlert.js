import { changeBeacon } from '../beacons/changeBeacon.js'
import { findAlert, readAlert } from './readAlert.js'

/** Runs a member's change with the alert's beacon locked, and returns the alert as it then is. */
export async function changeAlert(context, caller, change) {
  const { beaconId } = await findAlert(context, caller)
  await changeBeacon(context, { userId: caller.userId, beaconId }, change)
  return readAlert(context, caller)
}
