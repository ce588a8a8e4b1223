import { SECOND_MS } from '../../../../rules/time'
import { sendRequest } from '../../api'
import { signedOut } from '../authSlice'

/** The phone forgets the session even when the server cannot be told. */
export function signOut() {
  return async dispatch => {
    await dispatch(
      sendRequest({ method: 'POST', path: '/auth/sign-out', timeoutMs: 3 * SECOND_MS })
    )
    dispatch(signedOut())
  }
}
