import { changePrefs, checkHasChannels } from '../../rules/channels.js'
import { changeBeacon } from '../beacons/changeBeacon.js'
import { readBeacon } from '../beacons/readBeacons.js'
import { upsertChannelPref } from './queries.js'
import { readReferents } from './referents.js'

export async function readChannelPrefs(context, caller) {
  const { prefs } = await findReferent(context, await readBeacon(context, caller), caller.userId)
  return prefs
}

export function saveChannelPrefs(context, caller, changes) {
  return changeBeacon(context, caller, async (tx, beacon) => {
    const referent = await findReferent(tx, beacon, caller.userId)
    const prefs = changePrefs(referent.prefs, changes)
    for (const pref of prefs) await upsertChannelPref(tx.db, referent.membershipId, pref)
    return prefs
  })
}

async function findReferent({ db }, beacon, userId) {
  checkHasChannels(beacon.roles)
  const referents = await readReferents(db, [beacon.id])
  return referents.find(referent => referent.userId === userId)
}
