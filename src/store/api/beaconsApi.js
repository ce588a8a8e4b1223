import { api, read, write } from './api'

export const beaconsApi = api.injectEndpoints({
  endpoints: build => ({
    beacons: read(build, () => '/beacons'),

    // The whole 24 hours each time: asking only for newer fixes would miss a late SMS.
    track: read(build, beaconId => `/beacons/${beaconId}/fixes`),

    saveSettings: write(build, ({ beaconId, changes }) => ({
      method: 'PUT',
      path: `/beacons/${beaconId}/settings`,
      body: changes
    }))
  })
})

export const { useBeaconsQuery, useTrackQuery, useSaveSettingsMutation } = beaconsApi
