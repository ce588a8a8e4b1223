import { callGateway } from './callGateway.js'

/** The beacon operator's gateway, through Kannel's `sendsms` interface. */
export function createSmsGateway(config) {
  return {
    send({ to, text }) {
      const url = new URL(config.SMS_GATEWAY_URL)
      url.searchParams.set('to', to)
      url.searchParams.set('text', text)
      return callGateway('SMS gateway', url)
    }
  }
}
