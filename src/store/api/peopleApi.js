import { api, read, write } from './api'

const peopleApi = api.injectEndpoints({
  endpoints: build => ({
    members: read(build, beaconId => `/beacons/${beaconId}/members`),

    invite: write(build, ({ beaconId, ...invitation }) => ({
      method: 'POST',
      path: `/beacons/${beaconId}/invites`,
      body: invitation
    })),

    removeMember: write(build, ({ beaconId, id }) => ({
      method: 'DELETE',
      path: `/beacons/${beaconId}/members/${id}`
    })),

    channelPrefs: read(build, beaconId => `/beacons/${beaconId}/channel-prefs`),

    saveChannelPrefs: write(build, ({ beaconId, changes }) => ({
      method: 'PUT',
      path: `/beacons/${beaconId}/channel-prefs`,
      body: changes
    })),

    invitations: read(build, () => '/invites'),

    answerInvitation: write(build, ({ id, answer }) => ({
      method: 'POST',
      path: `/invites/${id}/${answer}`
    }))
  })
})

export const {
  useMembersQuery,
  useInviteMutation,
  useRemoveMemberMutation,
  useChannelPrefsQuery,
  useSaveChannelPrefsMutation,
  useInvitationsQuery,
  useAnswerInvitationMutation
} = peopleApi
