import { callGateway } from './callGateway.js'
import { GatewayError } from './GatewayError.js'

const WORTH_RETRYING = [401, 408, 429]

/** The beacon operator's gateway, through Kannel's `sendsms` interface. */
export function createSmsGateway(config) {
  return {
    async send({ to, text }) {
      const url = new URL(config.SMS_GATEWAY_URL)
      url.searchParams.set('to', to)
      url.searchParams.set('text', text)

      const answer = await callGateway('SMS gateway', url)
      if (answer.ok) return
      throw new GatewayError(`The SMS gateway answered ${answer.status}`, {
        isPermanent: isPermanent(answer)
      })
    }
  }
}

// Kannel's 403 means either no route or a refused login. The operator can mend a login.
function isPermanent({ status, text }) {
  if (text.startsWith('Authorization failed')) return false
  return status >= 400 && status < 500 && !WORTH_RETRYING.includes(status)
}
