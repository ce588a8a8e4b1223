import { startIdentityProvider } from './identityProvider.js'
import { SMS_INBOUND_SECRET, startSmsGateway } from './smsGateway.js'

/** Starts every outside service on loopback. `settings` points a real server at them. */
export async function startOutside() {
  const identity = await startIdentityProvider()
  const sms = await startSmsGateway()

  return {
    identity,
    sms,
    settings: {
      BEACON_KEYS_SECRET: 'de'.repeat(32),
      SIGN_IN_PROVIDERS: JSON.stringify({ google: identity.settings, apple: identity.settings }),
      SMS_GATEWAY_URL: `${sms.url}/cgi-bin/sendsms?username=vigie&password=development`,
      SMS_INBOUND_SECRET
    },
    stop: () => Promise.all([identity.stop(), sms.stop()])
  }
}
