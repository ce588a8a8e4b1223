import { Refusal } from '../../rules/Refusal.js'
import { checkHasFreeSlot, checkIsOwner, slotHolders } from '../../rules/roles.js'
import { selectUserByEmail } from '../accounts/queries.js'
import { changeBeacon } from '../beacons/changeBeacon.js'
import { readBeacon } from '../beacons/readBeacons.js'
import { selectMembers, upsertMembership } from './queries.js'

export async function invite(context, caller, { email, isSelf, role }) {
  const userId = isSelf ? caller.userId : await findInvitee(context, caller, email)

  return changeBeacon(context, caller, async (tx, beacon) => {
    checkIsOwner(beacon.roles)
    const members = await selectMembers(tx.db, beacon.id)
    const holders = slotHolders(members, role)

    const existing = holders.find(member => member.userId === userId)
    if (existing) return existing

    checkHasFreeSlot(members, role)
    return upsertMembership(tx.db, {
      beaconId: beacon.id,
      userId,
      role,
      slot: firstFreeSlot(holders),
      status: userId === caller.userId ? 'active' : 'invited',
      now: tx.now()
    })
  })
}

async function findInvitee(context, caller, email) {
  // Nobody but an owner gets to learn whether an address has an account.
  const { roles } = await readBeacon(context, caller)
  checkIsOwner(roles)

  const user = await selectUserByEmail(context.db, email)
  await context.guessLimits.invitedAddresses({ userId: caller.userId, isHit: user !== null })
  if (!user) throw new Refusal(404, 'No account with this e-mail')
  return user.id
}

function firstFreeSlot(holders) {
  let slot = 1
  while (holders.some(holder => holder.slot === slot)) slot += 1
  return slot
}
