import { createApi } from '@reduxjs/toolkit/query/react'

import { sendWithRetries } from './actions/sendWithRetries'

/** One tag for every read: only the screen in front is subscribed, so refreshing all is cheap. */
const SERVER_DATA = ['ServerData']

export const api = createApi({
  baseQuery: (request, { dispatch }) => dispatch(sendWithRetries(request)),
  tagTypes: SERVER_DATA,
  refetchOnMountOrArgChange: true,
  // By default one slow request would hold back every refresh, the one after a push included.
  invalidationBehavior: 'immediately',
  endpoints: () => ({})
})

export function refreshAll() {
  return api.util.invalidateTags(SERVER_DATA)
}

export function read(build, pathFor) {
  return build.query({
    query: argument => ({ method: 'GET', path: pathFor(argument) }),
    providesTags: SERVER_DATA,
    // What may outlive its screen is kept by store/cache, which knows when to drop a position.
    keepUnusedDataFor: 0
  })
}

export function write(build, requestFor) {
  return build.mutation({ query: requestFor, invalidatesTags: SERVER_DATA })
}
