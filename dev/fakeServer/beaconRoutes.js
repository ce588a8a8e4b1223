import { Router } from 'express'

import { compactLabel } from '../../rules/boxLabel.js'
import { linkInput, settingsInput } from '../../rules/inputs/beacons.js'
import { parseInput } from '../../rules/inputs/parseInput.js'
import { parseTimeWindow } from '../../rules/inputs/timeWindow.js'
import { Refusal } from '../../rules/Refusal.js'
import { changeSettings } from '../../rules/settings.js'
import { checkPositionVisible, isFixVisible } from '../../rules/visibility.js'
import { addMember, beaconsOf, findBeacon, holderOf, viewOfBeacon } from './records.js'

export function beaconRoutes(records, now) {
  const router = Router()

  router.get('/beacons', (request, response) => {
    const { user } = request
    response.json(beaconsOf(records, user).map(beacon => viewOfBeacon(beacon, user)))
  })

  router.post('/beacons/link', (request, response) => {
    const { user } = request
    const label = parseInput(linkInput, request.body)
    const beacon = records.beacons.find(each => labelText(each) === labelText(label))
    if (!beacon) throw new Refusal(404, 'Unknown code')

    const owner = holderOf(beacon, 'owner')
    if (owner && owner !== user) throw new Refusal(409, 'Already linked to another account')
    if (!owner) addMember(beacon, { user, role: 'owner', now: now() })
    response.json(viewOfBeacon(beacon, user))
  })

  router.get('/beacons/:beaconId/fixes', (request, response) => {
    const timeWindow = parseTimeWindow(request.query, now())
    const beacon = findBeacon(records, request)
    const view = viewOfBeacon(beacon, request.user)
    checkPositionVisible(view)

    const fixes = beacon.fixes.filter(fix => isWithin(timeWindow, fix.fixAt))
    response.json(fixes.filter(fix => isFixVisible(view, fix)))
  })

  router.get('/beacons/:beaconId/alerts', (request, response) => {
    const timeWindow = parseTimeWindow(request.query, now())
    const beacon = findBeacon(records, request)
    const view = viewOfBeacon(beacon, request.user)

    const fixes = beacon.fixes.filter(fix => isFixVisible(view, fix))
    const startFixOf = alert => fixes.find(fix => fix.id === alert.startFixId) ?? null
    const alerts = beacon.alerts.filter(alert => isWithin(timeWindow, alert.startedAt))
    response.json(alerts.map(alert => ({ ...alert, startFix: startFixOf(alert) })))
  })

  router.put('/beacons/:beaconId/settings', (request, response) => {
    const { user } = request
    const changes = parseInput(settingsInput, request.body)
    const beacon = findBeacon(records, request)
    beacon.settings = {
      ...changeSettings(viewOfBeacon(beacon, user), changes),
      version: beacon.settings.version + 1,
      updatedAt: now(),
      updatedBy: user.id,
      updatedByName: user.displayName
    }
    response.json(viewOfBeacon(beacon, user).settings)
  })

  return router
}

function labelText({ serial, code }) {
  return compactLabel(`${serial}/${code}`)
}

function isWithin({ since, until }, time) {
  return time >= since && (until === null || time <= until)
}
