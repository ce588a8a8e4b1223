import express from 'express'

import { listen } from '../listen.js'
import { GatewayStandIn, HTTP_STATUS_BY_OUTCOME } from './GatewayStandIn.js'

export const SMS_INBOUND_SECRET = 'development'
export const SMS_INBOUND_HEADERS = {
  Authorization: `Basic ${btoa(`gateway:${SMS_INBOUND_SECRET}`)}`
}

export async function startSmsGateway() {
  const gateway = new GatewayStandIn()
  const app = express()
  app.get('/cgi-bin/sendsms', async (request, response) => {
    const { to, text } = request.query
    const outcome = await gateway.offer({ to, text })
    response.sendStatus(HTTP_STATUS_BY_OUTCOME[outcome])
  })
  return Object.assign(gateway, await listen(app))
}
