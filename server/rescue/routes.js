import { Router } from 'express'

import { handoffInput } from '../../rules/inputs/alerts.js'
import { parseInput } from '../../rules/inputs/parseInput.js'
import { alertCaller } from '../ids.js'
import { recordHandoff } from './recordHandoff.js'

export function rescueRoutes(context) {
  const router = Router()

  router.post('/alerts/:alertId/rescue-handoff', async (request, response) => {
    const { handoffAt } = parseInput(handoffInput, request.body)
    response.json(await recordHandoff(context, alertCaller(request), handoffAt))
  })

  return router
}
