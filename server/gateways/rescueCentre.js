import { callGateway } from './callGateway.js'
import { GatewayError } from './GatewayError.js'

export function createRescueCentre(config) {
  const headers = {
    Authorization: `Bearer ${config.RESCUE_CENTRE_TOKEN}`,
    'Content-Type': 'application/cap+xml; charset=utf-8'
  }

  return {
    async send(xml) {
      const request = { method: 'POST', headers, body: xml }
      const { ok, status } = await callGateway('rescue centre', config.RESCUE_CENTRE_URL, request)
      if (!ok) throw new GatewayError(`The rescue centre answered ${status}`)
    }
  }
}
