import { countAlertedReferents } from '../../rules/channels.js'
import { Refusal } from '../../rules/Refusal.js'
import { beaconAsSeen } from '../../rules/visibility.js'
import { selectOpenAlerts } from '../alerts/queries.js'
import { readReferents } from '../deliveries/referents.js'
import { selectLastFixes } from '../fixes/queries.js'
import { selectBeaconsOfUser, selectSettings, selectWearers } from './queries.js'

/** The caller's beacons, as the caller may see them. */
export async function readBeacons({ db }, caller) {
  const beacons = await selectBeaconsOfUser(db, caller)
  const ids = beacons.map(beacon => beacon.id)
  const settings = await selectSettings(db, ids)
  const wearers = await selectWearers(db, ids)
  const referents = await readReferents(db, ids)
  const openAlerts = await selectOpenAlerts(db, ids)
  const lastFixes = await selectLastFixes(db, ids)

  return beacons.map(beacon => {
    const isOfBeacon = row => row.beaconId === beacon.id
    const wearer = wearers.find(isOfBeacon) ?? null
    return beaconAsSeen({
      ...beacon,
      settings: settings.find(isOfBeacon),
      wearer,
      alertedReferentCount: countAlertedReferents(referents.filter(isOfBeacon), wearer),
      openAlerts: openAlerts.filter(isOfBeacon),
      lastFix: lastFixes.find(isOfBeacon) ?? null
    })
  })
}

/** To anyone who is no active member of it, a beacon does not exist. */
export async function readBeacon(context, { userId, beaconId }) {
  const [beacon] = await readBeacons(context, { userId, beaconId })
  if (!beacon) throw new Refusal(404, 'Beacon not found')
  return beacon
}
