import { Refusal } from '../../rules/Refusal.js'
import { eraseTrack } from '../beacons/eraseTrack.js'
import { lockBeaconsOfUser } from '../beacons/queries.js'
import { readBeacons } from '../beacons/readBeacons.js'
import { inTransaction } from '../db/database.js'
import { deleteUser } from './queries.js'

/** Alerts that this person acknowledged or closed for others stay, without their name. */
export function deleteAccount(context, userId) {
  return inTransaction(context, async tx => {
    await lockBeaconsOfUser(tx.db, userId)
    const beacons = await readBeacons(tx, { userId })

    const owned = beacons.filter(beacon => beacon.roles.includes('owner'))
    if (owned.length > 0) {
      const details = { beacons: owned.map(({ id, name }) => ({ id, name })) }
      throw new Refusal(409, 'Transfer or unlink your beacons first', details)
    }

    const worn = beacons.filter(beacon => beacon.roles.includes('wearer'))
    for (const beacon of worn) await eraseTrack(tx, beacon)
    await deleteUser(tx.db, userId)
  })
}
