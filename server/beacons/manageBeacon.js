import { Refusal } from '../../rules/Refusal.js'
import { checkIsOwner } from '../../rules/roles.js'
import { DEFAULT_SETTINGS } from '../../rules/settings.js'
import { selectMembers } from '../people/queries.js'
import { changeBeacon } from './changeBeacon.js'
import { eraseTrack } from './eraseTrack.js'
import { markUnlinked, updateName, updateOwner, updateSettings } from './queries.js'

// What only the owner may do to a beacon.

export function renameBeacon(context, caller, name) {
  return changeBeacon(context, caller, async (tx, beacon) => {
    checkIsOwner(beacon.roles)
    await updateName(tx.db, { beaconId: beacon.id, name })
    return { ...beacon, name }
  })
}

/** The previous owner keeps their other roles. */
export function transferBeacon(context, caller, userId) {
  return changeBeacon(context, caller, async (tx, beacon) => {
    checkIsOwner(beacon.roles)
    const members = await selectMembers(tx.db, beacon.id)
    if (!members.some(member => member.userId === userId && member.status === 'active')) {
      throw new Refusal(400, 'The new owner must be the wearer or a referent')
    }
    await updateOwner(tx.db, { beaconId: beacon.id, userId })
  })
}

export function unlinkBeacon(context, caller) {
  const { beaconId } = caller

  return changeBeacon(context, caller, async (tx, beacon) => {
    checkIsOwner(beacon.roles)
    await eraseTrack(tx, beacon)
    await updateSettings(tx.db, {
      beaconId,
      settings: DEFAULT_SETTINGS,
      userId: null,
      now: tx.now()
    })
    await markUnlinked(tx.db, beaconId)
  })
}
