import { Router } from 'express'

import { closeInput } from '../../rules/inputs/alerts.js'
import { parseInput } from '../../rules/inputs/parseInput.js'
import { alertCaller } from '../ids.js'
import { acknowledgeAlert } from './acknowledgeAlert.js'
import { closeAlert } from './closeAlert.js'
import { readAlert } from './readAlert.js'

export function alertRoutes(context) {
  const router = Router()

  router.get('/alerts/:alertId', async (request, response) => {
    response.json(await readAlert(context, alertCaller(request)))
  })

  router.post('/alerts/:alertId/ack', async (request, response) => {
    response.json(await acknowledgeAlert(context, alertCaller(request)))
  })

  router.post('/alerts/:alertId/close', async (request, response) => {
    const { reason } = parseInput(closeInput, request.body)
    response.json(await closeAlert(context, alertCaller(request), reason))
  })

  return router
}
