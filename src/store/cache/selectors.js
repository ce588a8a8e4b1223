const NO_FIXES = []

export function selectProfile(state) {
  return state.cache.profile
}

/** Null until the list has been loaded once. */
export function selectBeacons(state) {
  return state.cache.beacons
}

export function selectBeacon(state, beaconId) {
  return selectBeacons(state)?.find(beacon => beacon.id === beaconId)
}

/** Undefined until the list has been loaded once. */
export function selectIsReferent(state) {
  return selectBeacons(state)?.some(beacon => beacon.roles.includes('referent'))
}

export function selectTrack(state, beaconId) {
  return state.cache.tracksByBeacon[beaconId] ?? NO_FIXES
}

export function selectAlertDetails(state, alertId) {
  return state.cache.alertDetailsById[alertId]
}

export function selectUpdatedAt(state) {
  return state.cache.updatedAt
}
