import { Refusal } from '../../rules/Refusal.js'
import { lockBeacon } from '../beacons/queries.js'
import { inTransaction } from '../db/database.js'
import { selectInvitations, selectOwnMembership, updateInvitation } from './queries.js'

export function readInvitations({ db }, userId) {
  return selectInvitations(db, userId)
}

/** `status` is 'active' or 'declined'. Giving the same answer again is no error. */
export function answerInvitation(context, { membershipId, userId }, status) {
  return inTransaction(context, async tx => {
    const invitation = await selectOwnMembership(tx.db, { membershipId, userId })
    if (!invitation) throw new Refusal(404, 'Invitation not found')

    await lockBeacon(tx.db, invitation.beaconId)
    const membership = await updateInvitation(tx.db, { membershipId, status })
    if (!membership) throw new Refusal(409, 'This invitation is no longer waiting')
    return membership
  })
}
