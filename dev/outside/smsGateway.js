import express from 'express'

import { listen } from '../listen.js'
import { GatewayStandIn } from './GatewayStandIn.js'

export const SMS_INBOUND_SECRET = 'development'
export const SMS_INBOUND_HEADERS = {
  Authorization: `Basic ${btoa(`gateway:${SMS_INBOUND_SECRET}`)}`
}

export async function startSmsGateway() {
  const gateway = new GatewayStandIn()
  const app = express()
  app.get('/cgi-bin/sendsms', (request, response) => {
    const { to, text } = request.query
    gateway.answerHttp(response, { to, text })
  })
  return Object.assign(gateway, await listen(app))
}
