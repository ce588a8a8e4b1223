import { createSlice, current, isAnyOf } from '@reduxjs/toolkit'
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query'

import { accountApi, alertsApi, beaconsApi } from '../api'
import { signedIn, signedOut } from '../auth/authSlice'

// The last that the server said, which is what the screens show, online or not.
const EMPTY = {
  profile: null,
  beacons: null,
  tracksByBeacon: {},
  alertDetailsById: {},
  updatedAt: null,
  // Once true, what is on disk is out of date, even if it has not been read yet.
  supersedesDisk: false
}

const isProfileAnswer = isAnyOf(
  accountApi.endpoints.profile.matchFulfilled,
  accountApi.endpoints.saveProfile.matchFulfilled,
  accountApi.endpoints.confirmEmail.matchFulfilled,
  accountApi.endpoints.savePhoto.matchFulfilled,
  accountApi.endpoints.removePhoto.matchFulfilled
)

const isAlertAnswer = isAnyOf(
  alertsApi.endpoints.alert.matchFulfilled,
  alertsApi.endpoints.acknowledgeAlert.matchFulfilled,
  alertsApi.endpoints.closeAlert.matchFulfilled
)

export const cacheSlice = createSlice({
  name: 'cache',
  initialState: EMPTY,
  reducers: { cacheCleared: clear },
  extraReducers: builder => {
    builder
      .addCase(signedOut, clear)
      .addCase(signedIn, (state, { payload }) => {
        state.profile = payload.profile ?? state.profile
      })
      .addMatcher(isProfileAnswer, (state, { payload }) => {
        state.profile = payload
      })
      .addMatcher(beaconsApi.endpoints.beacons.matchFulfilled, (state, { payload, meta }) =>
        update(current(state), { beacons: payload, updatedAt: meta.baseQueryMeta.answeredAt })
      )
      .addMatcher(beaconsApi.endpoints.track.matchFulfilled, (state, { payload, meta }) => {
        const cache = current(state)
        const beaconId = meta.arg.originalArgs
        return update(cache, { tracksByBeacon: { ...cache.tracksByBeacon, [beaconId]: payload } })
      })
      .addMatcher(beaconsApi.endpoints.saveSettings.matchFulfilled, (state, { payload }) => {
        const beacon = state.beacons?.find(({ id }) => id === payload.beaconId)
        if (beacon) beacon.settings = payload
      })
      .addMatcher(isAlertAnswer, (state, { payload: { beacon, ...details } }) => {
        const cache = current(state)
        return update(cache, {
          beacons: withBeacon(cache.beacons ?? [], beacon),
          alertDetailsById: { ...cache.alertDetailsById, [details.id]: details }
        })
      })
  }
})

export const { cacheCleared } = cacheSlice.actions

function clear() {
  return { ...EMPTY, supersedesDisk: true }
}

function withBeacon(beacons, beacon) {
  const isKnown = beacons.some(({ id }) => id === beacon.id)
  if (!isKnown) return [...beacons, beacon]
  return beacons.map(known => (known.id === beacon.id ? beacon : known))
}

// Whatever did not change keeps its identity, so that a poll with no news redraws nothing.
function update(cache, changes) {
  const changed = { ...cache, ...changes, supersedesDisk: true }
  return copyWithStructuralSharing(cache, withoutLeftovers(changed))
}

// Drops the positions that may no longer be seen. This is also what keeps the cache bounded.
function withoutLeftovers(cache) {
  const beacons = cache.beacons ?? []
  const located = beacons.filter(beacon => beacon.lastFix)
  const openAlerts = beacons.flatMap(beacon => beacon.openAlerts)
  return {
    ...cache,
    tracksByBeacon: keepOnly(located, cache.tracksByBeacon),
    alertDetailsById: keepOnly(openAlerts, cache.alertDetailsById)
  }
}

function keepOnly(owners, valuesById) {
  const entries = Object.entries(valuesById)
  return Object.fromEntries(entries.filter(([id]) => owners.some(owner => owner.id === id)))
}
