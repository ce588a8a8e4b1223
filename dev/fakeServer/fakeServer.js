import { randomUUID } from 'node:crypto'

import express from 'express'

import { Refusal } from '../../rules/Refusal.js'
import { listen } from '../listen.js'
import { createManualClock } from '../standIns/manualClock.js'
import { createApiClient } from '../testing/apiClient.js'
import { exampleProfile, NOON } from '../testing/examples.js'
import { createTestBeacon } from '../testing/testBeacon.js'
import { accountRoutes, openSession } from './accountRoutes.js'
import { alertRoutes } from './alertRoutes.js'
import { beaconRoutes } from './beaconRoutes.js'
import { peopleRoutes } from './peopleRoutes.js'
import { addMember, newBeacon, newUser, takeReport } from './records.js'

/** The API in memory, for screen tests. The specs in `contract/` keep it true to the real one. */
export async function startFakeServer() {
  const clock = createManualClock(NOON)
  const now = () => new Date(clock.now())
  const records = { users: [], sessions: [], idTokens: [], beacons: [] }
  const requests = []
  const setAnswers = new Map()

  function answerAsSet(request, response, next) {
    const route = `${request.method} ${request.path}`
    requests.push({ route, body: request.body, headers: request.headers })
    response.set('Date', now().toUTCString())
    if (setAnswers.has(route)) setAnswers.get(route)(response)
    else next()
  }

  const app = express()
  app.use(express.json(), express.raw(), answerAsSet)
  for (const routes of [accountRoutes, beaconRoutes, peopleRoutes, alertRoutes]) {
    app.use(routes(records, now))
  }
  app.use((request, response) => response.status(404).json({ message: 'Unknown route' }))
  app.use(answerRefusal)
  const { url, stop } = await listen(app)

  function addAccount(details) {
    const user = newUser(exampleProfile(details))
    records.users.push(user)
    const token = openSession(records, user)
    return { ...user, token, ...createApiClient(url, token) }
  }

  function addBeacon({ name = 'Kite bracelet', owner, wearer, referents = [], ...details } = {}) {
    const beacon = newBeacon({ serial: `VG-${200001 + records.beacons.length}`, name, ...details })
    records.beacons.push(beacon)

    function join(account, role) {
      const user = records.users.find(({ id }) => id === account.id)
      addMember(beacon, { user, role, now: now() })
    }
    if (owner) join(owner, 'owner')
    if (wearer) join(wearer, 'wearer')
    for (const referent of referents) join(referent, 'referent')

    const deliver = (report, transport) => takeReport(beacon, { report, transport, now: now() })
    return createTestBeacon({ beacon, owner, clock, deliver })
  }

  function idTokenFor(claims) {
    const idToken = randomUUID()
    records.idTokens.push({ idToken, ...claims })
    return idToken
  }

  return {
    url,
    clock,
    signedOut: createApiClient(url),
    idTokenFor,
    addAccount,
    addBeacon,
    reset: () => clock.set(NOON),
    stop,

    // A route is a method and a path, such as 'GET /beacons'.
    requests,
    requestsTo: route => requests.filter(request => request.route === route),
    answer(route, status, body) {
      setAnswers.set(route, response => response.status(status).json(body))
    },
    hang: route => setAnswers.set(route, () => {}),
    restore: route => setAnswers.delete(route)
  }
}

function answerRefusal(error, request, response, next) {
  if (!(error instanceof Refusal)) return next(error)
  response.status(error.status).json(error.body)
}
