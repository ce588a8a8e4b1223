import { createListenerMiddleware } from '@reduxjs/toolkit'

import { api } from '../api'
import { signedOut } from './authSlice'

/** Middleware that cleans up however the session ended: by the user's choice or by a 401. */
export function forgetSessionOnSignOut({ keychain }) {
  const listener = createListenerMiddleware()
  listener.startListening({
    actionCreator: signedOut,
    async effect(action, { dispatch }) {
      dispatch(api.util.resetApiState())
      await keychain.clear()
    }
  })
  return listener.middleware
}
