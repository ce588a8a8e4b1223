import { Refusal } from '../../rules/Refusal.js'
import { deleteTrack, resetSharing } from './queries.js'

/** A track goes with its wearer, and so does their choice to share it. Needs the beacon's lock. */
export async function eraseTrack(tx, beacon) {
  if (beacon.openAlerts.length > 0) throw new Refusal(409, 'Close the open alert first')
  await deleteTrack(tx.db, { beaconId: beacon.id, now: tx.now() })
  await resetSharing(tx.db, beacon.id)
}
