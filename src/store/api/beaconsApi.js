import { api, read, write } from './api'

export const beaconsApi = api.injectEndpoints({
  endpoints: build => ({
    beacons: read(build, () => '/beacons'),

    // The whole 24 hours each time: asking only for newer fixes would miss a late SMS.
    track: read(build, beaconId => `/beacons/${beaconId}/fixes`),

    pastFixes: read(build, period => pathForPeriod('fixes', period)),

    pastAlerts: read(build, period => pathForPeriod('alerts', period)),

    linkBeacon: write(build, label => ({ method: 'POST', path: '/beacons/link', body: label })),

    renameBeacon: write(build, ({ beaconId, name }) => ({
      method: 'PATCH',
      path: `/beacons/${beaconId}`,
      body: { name }
    })),

    transferBeacon: write(build, ({ beaconId, userId }) => ({
      method: 'POST',
      path: `/beacons/${beaconId}/transfer`,
      body: { userId }
    })),

    unlinkBeacon: write(build, beaconId => ({ method: 'DELETE', path: `/beacons/${beaconId}` })),

    saveSettings: write(build, ({ beaconId, changes }) => ({
      method: 'PUT',
      path: `/beacons/${beaconId}/settings`,
      body: changes
    }))
  })
})

export const {
  useBeaconsQuery,
  useTrackQuery,
  usePastFixesQuery,
  usePastAlertsQuery,
  useLinkBeaconMutation,
  useRenameBeaconMutation,
  useTransferBeaconMutation,
  useUnlinkBeaconMutation,
  useSaveSettingsMutation
} = beaconsApi

function pathForPeriod(list, { beaconId, since, until }) {
  return `/beacons/${beaconId}/${list}?since=${since}&until=${until}`
}
