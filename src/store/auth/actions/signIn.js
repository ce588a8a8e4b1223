import { sendWithRetries } from '../../api'
import { signedIn } from '../authSlice'

/** Resolves with `{ error }` when the server refuses. Rejects when the phone itself fails. */
export function signIn(provider) {
  return async (dispatch, getState, { signInProviders, keychain }) => {
    const credentials = await signInProviders[provider]()
    const wasCancelled = credentials === null
    if (wasCancelled) return {}

    const request = { method: 'POST', path: '/auth/social', body: { provider, ...credentials } }
    const { data, error } = await dispatch(sendWithRetries(request))
    if (error) return { error }

    const session = { userId: data.user.id, token: data.token }
    await keychain.write(session)
    dispatch(signedIn({ ...session, profile: data.user }))
    return {}
  }
}
