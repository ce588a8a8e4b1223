import { untilItWorks } from '../../../tools/backOff'
import { signedIn, signedOut } from '../authSlice'

export function restoreSession() {
  return async (dispatch, getState, { keychain, clock }) => {
    // The keychain can fail while the phone is locked. That is no reason to sign anyone out.
    const session = await untilItWorks(clock, keychain.read)
    dispatch(session ? signedIn(session) : signedOut())
  }
}
