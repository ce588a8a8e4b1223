import express, { Router } from 'express'
import basicAuth from 'express-basic-auth'

import { parseTimeWindow } from '../../rules/inputs/timeWindow.js'
import { Refusal } from '../../rules/Refusal.js'
import { beaconCaller } from '../ids.js'
import { createBatchedIngest } from './batchedIngest.js'
import { readTrack } from './readTrack.js'

export function ingestRoutes(context) {
  const router = Router()
  const ingestFrame = createBatchedIngest(context)
  const rawBody = limit => express.raw({ type: () => true, limit })
  const gatewayOnly = basicAuth({
    authorizer: (user, password) =>
      basicAuth.safeCompare(password, context.config.SMS_INBOUND_SECRET),
    unauthorizedResponse: { message: 'Wrong gateway credentials' }
  })

  router.post('/ingest/data', rawBody('2kb'), async (request, response) => {
    const frame = request.body ?? Buffer.alloc(0)
    const command = await ingestFrame({ frame, transport: 'data' })
    if (!command) throw new Refusal(400, 'Invalid frame')
    response.send(command)
  })

  // Anyone can text the gateway's number, and it retries whatever gets no 200.
  router.post('/ingest/sms', gatewayOnly, rawBody('64kb'), async (request, response) => {
    const frame = Buffer.from(String(request.body ?? ''), 'base64')
    const command = await ingestFrame({ frame, transport: 'sms' })
    if (!command) context.log.warn('SMS ignored: it is no valid frame')
    response.end()
  })

  return router
}

export function fixRoutes(context) {
  const router = Router()

  router.get('/beacons/:beaconId/fixes', async (request, response) => {
    const timeWindow = parseTimeWindow(request.query, context.now())
    response.json(await readTrack(context, beaconCaller(request), timeWindow))
  })

  return router
}
