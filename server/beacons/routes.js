import { Router } from 'express'

import { linkInput, settingsInput } from '../../rules/inputs/beacons.js'
import { parseInput } from '../../rules/inputs/parseInput.js'
import { beaconCaller } from '../ids.js'
import { linkBeacon } from './linkBeacon.js'
import { readBeacons } from './readBeacons.js'
import { saveSettings } from './saveSettings.js'

export function beaconRoutes(context) {
  const router = Router()

  router.get('/beacons', async (request, response) => {
    response.json(await readBeacons(context, { userId: request.session.userId }))
  })

  router.post('/beacons/link', async (request, response) => {
    const label = parseInput(linkInput, request.body)
    response.json(await linkBeacon(context, request.session.userId, label))
  })

  router.put('/beacons/:beaconId/settings', async (request, response) => {
    const changes = parseInput(settingsInput, request.body)
    const idempotencyKey = request.get('Idempotency-Key')
    response.json(await saveSettings(context, beaconCaller(request), { changes, idempotencyKey }))
  })

  return router
}
