import { withDefaultPrefs } from '../../rules/channels.js'
import { selectReferents } from './queries.js'

/** The active referents of these beacons, in the shape that `rules/channels.js` takes. */
export async function readReferents(db, beaconIds) {
  const rows = await selectReferents(db, beaconIds)

  return rows.map(({ savedPrefs, hasEmail, hasNumber, hasAndroidPush, ...ids }) => ({
    ...ids,
    prefs: withDefaultPrefs(savedPrefs),
    // Without a push vendor, a sleeping iPhone cannot be woken.
    works: { email: hasEmail, sms: hasNumber, push: hasAndroidPush }
  }))
}
