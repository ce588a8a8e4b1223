import { Router } from 'express'

import { boundHandoffTime, checkMayAcknowledge, checkMayClose, isOpen } from '../../rules/alerts.js'
import { closeInput, handoffInput } from '../../rules/inputs/alerts.js'
import { parseInput } from '../../rules/inputs/parseInput.js'
import { Refusal } from '../../rules/Refusal.js'
import { isFixVisible } from '../../rules/visibility.js'
import { beaconsOf, rolesOf, viewOfBeacon } from './records.js'

export function alertRoutes(records, now) {
  const router = Router()

  router.param('alertId', (request, response, next, alertId) => {
    const isWanted = alert => alert.id === alertId
    request.beacon = beaconsOf(records, request.user).find(({ alerts }) => alerts.some(isWanted))
    if (!request.beacon) throw new Refusal(404, 'Alert not found')
    request.alert = request.beacon.alerts.find(isWanted)
    next()
  })

  router.get('/alerts/:alertId', (request, response) => response.json(viewOfAlert(request)))

  router.post('/alerts/:alertId/ack', (request, response) => {
    const { alert, beacon, user } = request
    checkMayAcknowledge(rolesOf(beacon, user))
    if (alert.state === 'active') {
      alert.state = 'acknowledged'
      alert.acknowledgedAt = now()
      alert.acknowledgedBy = user.id
      alert.acknowledgedByName = user.displayName
    }
    response.json(viewOfAlert(request))
  })

  router.post('/alerts/:alertId/close', (request, response) => {
    const { alert, beacon, user } = request
    const { reason } = parseInput(closeInput, request.body)
    checkMayClose(rolesOf(beacon, user), reason)
    if (isOpen(alert)) {
      alert.state = 'closed'
      alert.closeReason = reason
      alert.closedAt = now()
      alert.closedBy = user.id
      alert.closedByName = user.displayName
    }
    response.json(viewOfAlert(request))
  })

  router.post('/alerts/:alertId/rescue-handoff', (request, response) => {
    const { alert, beacon, user } = request
    const stated = parseInput(handoffInput, request.body)
    const handoffAt = boundHandoffTime({ ...stated, startedAt: alert.startedAt, now: now() })
    if (!callersOf(request).some(({ userId }) => userId === user.id)) {
      const { id: userId, displayName } = user
      const isForwarded = beacon.alerts.some(isOpen)
      beacon.handoffs.push({ alertId: alert.id, userId, displayName, handoffAt, isForwarded })
      alert.rescueHandoffAt ??= handoffAt
    }
    response.json(viewOfAlert(request))
  })

  return router
}

function viewOfAlert({ alert, beacon, user }) {
  const view = viewOfBeacon(beacon, user)
  const fixes = beacon.fixes.filter(fix => isOpen(alert) || fix.fixAt <= alert.closedAt)
  return {
    ...alert,
    beacon: view,
    wearer: view.wearer,
    lastFixes: fixes.slice(-10).filter(fix => isFixVisible(view, fix)),
    deliveries: [],
    handoff: viewOfHandoff(callersOf({ alert, beacon }))
  }
}

function callersOf({ alert, beacon }) {
  return beacon.handoffs.filter(handoff => handoff.alertId === alert.id)
}

// There is no rescue centre here, so a handoff gets no further than 'received'.
function viewOfHandoff(callers) {
  let status = callers.length > 0 ? 'notForwarded' : 'none'
  if (callers.some(caller => caller.isForwarded)) status = 'received'
  return { status, deliveredAt: null, hasUnsentUpdate: false, callers }
}
