import { inTransaction } from '../db/database.js'
import { lockBeacon } from './queries.js'
import { readBeacon } from './readBeacons.js'

/** Runs a member's change in a transaction, with the beacon locked and as that member sees it. */
export function changeBeacon(context, { userId, beaconId }, change) {
  return inTransaction(context, async tx => {
    await lockBeacon(tx.db, beaconId)
    return change(tx, await readBeacon(tx, { userId, beaconId }))
  })
}
