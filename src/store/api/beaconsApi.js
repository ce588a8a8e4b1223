import { api, read } from './api'

export const beaconsApi = api.injectEndpoints({
  endpoints: build => ({
    beacons: read(build, () => '/beacons'),

    // The whole 24 hours each time: asking only for newer fixes would miss a late SMS.
    track: read(build, beaconId => `/beacons/${beaconId}/fixes`)
  })
})

export const { useBeaconsQuery, useTrackQuery } = beaconsApi
