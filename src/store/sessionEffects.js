import { createListenerMiddleware } from '@reduxjs/toolkit'

import { api } from './api'
import { signedIn, signedOut } from './auth'
import { resumeHandoffs } from './rescue'

/** What follows the start and the end of a session, however they came about. */
export function createSessionEffects({ keychain }) {
  const listener = createListenerMiddleware()

  listener.startListening({
    actionCreator: signedIn,
    effect: (action, { dispatch }) => dispatch(resumeHandoffs())
  })

  listener.startListening({
    actionCreator: signedOut,
    async effect(action, { dispatch }) {
      dispatch(api.util.resetApiState())
      await keychain.clear()
    }
  })

  return listener.middleware
}
