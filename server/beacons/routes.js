import { Router } from 'express'

import { linkInput, renameInput, settingsInput, transferInput } from '../../rules/inputs/beacons.js'
import { parseInput } from '../../rules/inputs/parseInput.js'
import { beaconCaller } from '../ids.js'
import { linkBeacon } from './linkBeacon.js'
import { renameBeacon, transferBeacon, unlinkBeacon } from './manageBeacon.js'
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

  router.patch('/beacons/:beaconId', async (request, response) => {
    const { name } = parseInput(renameInput, request.body)
    response.json(await renameBeacon(context, beaconCaller(request), name))
  })

  router.delete('/beacons/:beaconId', async (request, response) => {
    await unlinkBeacon(context, beaconCaller(request))
    response.status(204).end()
  })

  router.post('/beacons/:beaconId/transfer', async (request, response) => {
    const { userId } = parseInput(transferInput, request.body)
    await transferBeacon(context, beaconCaller(request), userId)
    response.status(204).end()
  })

  router.put('/beacons/:beaconId/settings', async (request, response) => {
    const changes = parseInput(settingsInput, request.body)
    const idempotencyKey = request.get('Idempotency-Key')
    response.json(await saveSettings(context, beaconCaller(request), { changes, idempotencyKey }))
  })

  return router
}
