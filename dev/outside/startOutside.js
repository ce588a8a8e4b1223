import { startIdentityProvider } from './identityProvider.js'
import { startMailServer } from './mailServer.js'
import { RESCUE_CENTRE_TOKEN, startRescueCentre } from './rescueCentre.js'
import { SMS_INBOUND_SECRET, startSmsGateway } from './smsGateway.js'

/** Starts every outside service on loopback. `settings` points a real server at them. */
export async function startOutside() {
  const identity = await startIdentityProvider()
  const sms = await startSmsGateway()
  const rescueCentre = await startRescueCentre()
  const mail = await startMailServer()
  const gateways = { mail, sms, rescueCentre }

  return {
    identity,
    gateways,
    ...gateways,
    settings: {
      BEACON_KEYS_SECRET: 'de'.repeat(32),
      SIGN_IN_PROVIDERS: JSON.stringify({ google: identity.settings, apple: identity.settings }),
      SMTP_URL: mail.url,
      MAIL_FROM: 'Vigie <alerts@example.org>',
      SMS_GATEWAY_URL: `${sms.url}/cgi-bin/sendsms?username=vigie&password=development`,
      SMS_INBOUND_SECRET,
      RESCUE_CENTRE_URL: `${rescueCentre.url}/cap`,
      RESCUE_CENTRE_TOKEN
    },
    resetGateways: () => Object.values(gateways).forEach(gateway => gateway.reset()),
    stop: () => Promise.all([identity, ...Object.values(gateways)].map(part => part.stop()))
  }
}
