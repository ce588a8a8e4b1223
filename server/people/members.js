import { Refusal } from '../../rules/Refusal.js'
import { checkIsOwner, isActiveWearer } from '../../rules/roles.js'
import { changeBeacon } from '../beacons/changeBeacon.js'
import { eraseTrack } from '../beacons/eraseTrack.js'
import { readBeacon } from '../beacons/readBeacons.js'
import { deleteMembership, selectMembers } from './queries.js'

/** Addresses are for the owner, unless declined. A photo shows once its person has accepted. */
export async function readMembers(context, caller) {
  const { roles } = await readBeacon(context, caller)
  const members = await selectMembers(context.db, caller.beaconId)

  return members.map(member => ({
    ...member,
    email: roles.includes('owner') && member.status !== 'declined' ? member.email : null,
    photoUrl: member.status === 'active' ? member.photoUrl : null
  }))
}

/** Removes someone, cancels their invitation, or lets them leave. */
export function removeMember(context, caller, membershipId) {
  return changeBeacon(context, caller, async (tx, beacon) => {
    const members = await selectMembers(tx.db, beacon.id)
    const member = members.find(({ id }) => id === membershipId)
    if (!member) throw new Refusal(404, 'Member not found')
    if (member.userId !== caller.userId) checkIsOwner(beacon.roles)
    if (member.role === 'owner') {
      throw new Refusal(409, 'An owner must transfer or unlink the beacon')
    }

    if (isActiveWearer(member)) await eraseTrack(tx, beacon)
    await deleteMembership(tx.db, membershipId)
  })
}
