import express from 'express'
import { XMLParser } from 'fast-xml-parser'

import { listen } from '../listen.js'
import { GatewayStandIn, HTTP_STATUS_BY_OUTCOME } from './GatewayStandIn.js'

export const RESCUE_CENTRE_TOKEN = 'development'

export async function startRescueCentre() {
  const centre = new GatewayStandIn()
  const parser = new XMLParser({ parseTagValue: false })

  const app = express()
  app.post('/cap', express.text({ type: 'application/cap+xml' }), async (request, response) => {
    if (request.get('Authorization') !== `Bearer ${RESCUE_CENTRE_TOKEN}`) {
      return response.sendStatus(401)
    }
    const xml = request.body
    const outcome = await centre.offer({ xml, ...parser.parse(xml).alert })
    response.sendStatus(HTTP_STATUS_BY_OUTCOME[outcome])
  })
  return Object.assign(centre, await listen(app))
}
