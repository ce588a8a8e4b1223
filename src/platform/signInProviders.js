import { appleAuth } from '@invertase/react-native-apple-authentication'
import { GoogleSignin } from '@react-native-google-signin/google-signin'

import { buildSettings } from './buildSettings'

// Each provider resolves with the body of POST /auth/social, or with null when the user cancels.

export const signInProviders = appleAuth.isSupported ? { google, apple } : { google }

async function google() {
  GoogleSignin.configure({
    webClientId: buildSettings.googleWebClientId,
    iosClientId: buildSettings.googleIosClientId
  })
  await GoogleSignin.hasPlayServices()

  // Otherwise Android would reuse the last account without asking.
  await GoogleSignin.signOut()
  const { type, data } = await GoogleSignin.signIn()
  return type === 'success' ? { idToken: data.idToken } : null
}

async function apple() {
  try {
    // The library makes the nonce, and gives Apple its SHA-256 hash.
    const { identityToken, nonce, fullName } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL]
    })
    const name = [fullName?.givenName, fullName?.familyName].join(' ')
    return { idToken: identityToken, nonce, name }
  } catch (error) {
    if (error.code === appleAuth.Error.CANCELED) return null
    throw error
  }
}
