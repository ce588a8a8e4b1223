import { persistReducer } from 'redux-persist'

import { cacheSlice } from './cacheSlice'

// A change to the stored shape needs a new version, and a step in `migrate` from the one before.
const VERSION = 1

export function storedCacheReducer(storage) {
  return persistReducer(
    {
      key: 'cache',
      version: VERSION,
      storage,
      blacklist: ['supersedesDisk'],
      // With a timeout, a slow read would count as an empty one and be overwritten.
      timeout: 0,
      migrate: async stored => (isUsable(stored) ? stored : undefined),
      stateReconciler: reconcile
    },
    cacheSlice.reducer
  )
}

function reconcile(stored, cache) {
  if (cache.supersedesDisk) return cache
  return { ...cache, ...stored, profile: cache.profile ?? stored.profile }
}

function isUsable(stored) {
  return (
    stored?._persist?.version === VERSION &&
    Array.isArray(stored.beacons) &&
    stored.beacons.every(isBeacon) &&
    Object.values(stored.tracksByBeacon).every(Array.isArray) &&
    Object.values(stored.alertDetailsById).every(details => Array.isArray(details.lastFixes))
  )
}

function isBeacon(beacon) {
  return (
    Boolean(beacon?.settings) && Array.isArray(beacon.roles) && Array.isArray(beacon.openAlerts)
  )
}
