import { createListenerMiddleware } from '@reduxjs/toolkit'

import { accountApi, api } from './api'
import { signedIn, signedOut } from './auth'
import { stopPush } from './push'
import { resumeHandoffs } from './rescue'

/** What follows the start and the end of a session, however they came about. */
export function createSessionEffects({ keychain, locale, push }) {
  const listener = createListenerMiddleware()

  listener.startListening({
    actionCreator: signedIn,
    effect({ payload: session }, { dispatch }) {
      push.register(session.token)
      dispatch(resumeHandoffs())

      // Alert messages follow the language and time zone of the phone that was used last.
      const { language, timeZone } = locale
      dispatch(accountApi.endpoints.saveProfile.initiate({ language, timeZone }))
    }
  })

  listener.startListening({
    actionCreator: signedOut,
    async effect(action, { dispatch }) {
      dispatch(api.util.resetApiState())
      dispatch(stopPush())
      await keychain.clear()
    }
  })

  return listener.middleware
}
