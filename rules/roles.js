export function isOwnerOrWearer(roles) {
  return roles.includes('owner') || roles.includes('wearer')
}
