import { callGateway } from './callGateway.js'

export function createRescueCentre(config) {
  const headers = {
    Authorization: `Bearer ${config.RESCUE_CENTRE_TOKEN}`,
    'Content-Type': 'application/cap+xml; charset=utf-8'
  }

  return {
    send: xml =>
      callGateway('rescue centre', config.RESCUE_CENTRE_URL, { method: 'POST', headers, body: xml })
  }
}
