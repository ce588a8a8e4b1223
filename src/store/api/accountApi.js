import { toByteArray } from 'base64-js'

import { MINUTE_MS } from '../../../rules/time'
import { api, read, write } from './api'

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    profile: read(build, () => '/me'),

    saveProfile: build.mutation({
      query: changes => ({ method: 'PUT', path: '/me', body: changes })
    }),

    confirmEmail: write(build, code => ({
      method: 'POST',
      path: '/me/email-confirmation',
      body: { code }
    })),

    // Read like any other data, because the system's image cache would outlive a sign-out.
    photo: build.query({ query: photoUrl => ({ method: 'GET', path: photoUrl }) }),

    savePhoto: write(build, base64 => ({
      method: 'PUT',
      path: '/me/photo',
      bytes: toByteArray(base64),
      timeoutMs: MINUTE_MS
    })),

    removePhoto: write(build, () => ({ method: 'DELETE', path: '/me/photo' })),

    deleteAccount: build.mutation({ query: () => ({ method: 'DELETE', path: '/me' }) })
  })
})

export const {
  useProfileQuery,
  useSaveProfileMutation,
  useConfirmEmailMutation,
  usePhotoQuery,
  useSavePhotoMutation,
  useRemovePhotoMutation,
  useDeleteAccountMutation
} = accountApi
