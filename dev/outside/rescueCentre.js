import express from 'express'
import { XMLParser } from 'fast-xml-parser'

import { listen } from '../listen.js'
import { GatewayStandIn } from './GatewayStandIn.js'

export const RESCUE_CENTRE_TOKEN = 'development'

export async function startRescueCentre() {
  const centre = new GatewayStandIn()
  const parser = new XMLParser({ parseTagValue: false })

  const app = express()
  app.post('/cap', express.text({ type: 'application/cap+xml' }), (request, response) => {
    if (request.get('Authorization') !== `Bearer ${RESCUE_CENTRE_TOKEN}`) {
      return response.sendStatus(401)
    }
    const xml = request.body
    centre.answerHttp(response, { xml, ...parser.parse(xml).alert })
  })
  return Object.assign(centre, await listen(app))
}
