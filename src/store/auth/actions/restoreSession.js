import { backOff } from '../../../tools/backOff'
import { signedIn, signedOut } from '../authSlice'

export function restoreSession() {
  return async (dispatch, getState, services) => {
    const session = await readUntilItWorks(services)
    dispatch(session ? signedIn(session) : signedOut())
  }
}

// The keychain can fail while the phone is locked. That is no reason to sign anyone out.
async function readUntilItWorks({ keychain, clock }) {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await keychain.read()
    } catch {
      await backOff(clock, attempt)
    }
  }
}
