import { Router } from 'express'

import { linkInput } from '../../rules/inputs/beacons.js'
import { parseInput } from '../../rules/inputs/parseInput.js'
import { linkBeacon } from './linkBeacon.js'
import { readBeacons } from './readBeacons.js'

export function beaconRoutes(context) {
  const router = Router()

  router.get('/beacons', async (request, response) => {
    response.json(await readBeacons(context, { userId: request.session.userId }))
  })

  router.post('/beacons/link', async (request, response) => {
    const label = parseInput(linkInput, request.body)
    response.json(await linkBeacon(context, request.session.userId, label))
  })

  return router
}
