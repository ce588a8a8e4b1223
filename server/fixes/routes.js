import express, { Router } from 'express'

import { parseTimeWindow } from '../../rules/inputs/timeWindow.js'
import { Refusal } from '../../rules/Refusal.js'
import { beaconCaller } from '../ids.js'
import { ingestFrame } from './ingestFrame.js'
import { readTrack } from './readTrack.js'

export function ingestRoutes(context) {
  const router = Router()
  const rawBody = express.raw({ type: () => true, limit: '2kb' })

  router.post('/ingest/data', rawBody, async (request, response) => {
    const frame = request.body ?? Buffer.alloc(0)
    const command = await ingestFrame(context, { frame, transport: 'data' })
    if (!command) throw new Refusal(400, 'Invalid frame')
    response.send(command)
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
