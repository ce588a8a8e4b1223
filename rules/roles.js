import { Refusal } from './Refusal.js'

export const MAX_REFERENTS = 3

export function isOwnerOrWearer(roles) {
  return roles.includes('owner') || roles.includes('wearer')
}

export function checkIsOwner(roles) {
  if (!roles.includes('owner')) throw new Refusal(403, 'Only the owner can do this')
}

/** The members who take up one of the role's slots, as an invitation does too. */
export function slotHolders(members, role) {
  return members.filter(member => member.role === role && member.status !== 'declined')
}

export function hasFreeSlot(members, role) {
  return slotHolders(members, role).length < (role === 'referent' ? MAX_REFERENTS : 1)
}

export function checkHasFreeSlot(members, role) {
  if (hasFreeSlot(members, role)) return
  if (role === 'referent') throw new Refusal(409, 'Maximum 3 referents')
  throw new Refusal(409, 'This beacon already has a wearer')
}

export function isActiveWearer(member) {
  return member.role === 'wearer' && member.status === 'active'
}
