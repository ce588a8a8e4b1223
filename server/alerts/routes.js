import { Router } from 'express'

import { closeInput } from '../../rules/inputs/alerts.js'
import { parseInput } from '../../rules/inputs/parseInput.js'
import { parseTimeWindow } from '../../rules/inputs/timeWindow.js'
import { alertCaller, beaconCaller } from '../ids.js'
import { acknowledgeAlert } from './acknowledgeAlert.js'
import { closeAlert } from './closeAlert.js'
import { readAlert } from './readAlert.js'
import { readAlertHistory } from './readAlertHistory.js'

export function alertRoutes(context) {
  const router = Router()

  router.get('/beacons/:beaconId/alerts', async (request, response) => {
    const timeWindow = parseTimeWindow(request.query, context.now())
    response.json(await readAlertHistory(context, beaconCaller(request), timeWindow))
  })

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
