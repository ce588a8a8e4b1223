import { Router } from 'express'

import { parseInput } from '../../rules/inputs/parseInput.js'
import { channelPrefsInput } from '../../rules/inputs/people.js'
import { beaconCaller } from '../ids.js'
import { readChannelPrefs, saveChannelPrefs } from './channelPrefs.js'

export function deliveryRoutes(context) {
  const router = Router()

  router.get('/beacons/:beaconId/channel-prefs', async (request, response) => {
    response.json(await readChannelPrefs(context, beaconCaller(request)))
  })

  router.put('/beacons/:beaconId/channel-prefs', async (request, response) => {
    const changes = parseInput(channelPrefsInput, request.body)
    response.json(await saveChannelPrefs(context, beaconCaller(request), changes))
  })

  return router
}
