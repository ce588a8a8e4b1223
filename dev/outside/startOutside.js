import { startIdentityProvider } from './identityProvider.js'

/** Starts every outside service on loopback. `settings` points a real server at them. */
export async function startOutside() {
  const identity = await startIdentityProvider()

  return {
    identity,
    settings: {
      BEACON_KEYS_SECRET: 'de'.repeat(32),
      SIGN_IN_PROVIDERS: JSON.stringify({ google: identity.settings, apple: identity.settings })
    },
    stop: () => Promise.all([identity.stop()])
  }
}
