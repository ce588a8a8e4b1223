import { openSession } from '../../server/accounts/sessions.js'
import { readConfig, serverSettings } from '../../server/config.js'
import { encodeReport } from '../../server/fixes/protocol/frames.js'
import { createLog } from '../../server/log.js'
import { startServer } from '../../server/startServer.js'
import { createThrowawayDatabase } from '../databases.js'
import { SMS_INBOUND_HEADERS } from '../outside/smsGateway.js'
import { startOutside } from '../outside/startOutside.js'
import { seedAccount, seedBeacon } from '../seeding.js'
import { createManualClock } from '../standIns/manualClock.js'
import { createApiClient } from './apiClient.js'
import { exampleProfile, NOON } from './examples.js'
import { createJobControls } from './jobControls.js'
import { createTestBeacon } from './testBeacon.js'

/** The real server on a throwaway database, with its clock stopped at noon. */
export async function startTestServer() {
  const database = await createThrowawayDatabase()
  const outside = await startOutside()
  const clock = createManualClock(NOON)
  const logLines = []
  const settings = { ...outside.settings, DATABASE_URL: database.url, PORT: '0' }

  const server = await startServer({
    config: readConfig(serverSettings, settings),
    log: createLog({ destination: { write: line => logLines.push(line) } }),
    now: () => new Date(clock.now())
  })
  const { url, context } = server
  const signedOut = createApiClient(url)
  const jobControls = createJobControls(context.db)
  let lastBeaconNumber = 200000

  async function addAccount(details) {
    const account = await seedAccount(context, exampleProfile(details))
    const token = await openSession(context, account.id)
    return { ...account, token, ...createApiClient(url, token) }
  }

  async function addBeacon({ name = 'Kite bracelet', ...details } = {}) {
    lastBeaconNumber += 1
    const beacon = await seedBeacon(context, { number: lastBeaconNumber, name, ...details })

    function deliver(report, transport) {
      const frame = encodeReport(beacon, report)
      if (transport === 'data') return signedOut.post('/ingest/data', frame)
      return signedOut.post(
        '/ingest/sms',
        Buffer.from(frame.toString('base64')),
        SMS_INBOUND_HEADERS
      )
    }

    return createTestBeacon({ beacon, owner: details.owner, clock, deliver })
  }

  return {
    url,
    context,
    settings,
    database,
    outside,
    clock,
    logLines,
    signedOut,
    idTokenFor: outside.identity.idTokenFor,
    addAccount,
    addBeacon,
    ...jobControls,
    async reset() {
      // Once to free the jobs that hang, and again to forget what the last of them sent.
      outside.resetGateways()
      await jobControls.settle()
      await context.db.rows('DELETE FROM pgboss.job')
      outside.resetGateways()
      clock.set(NOON)
    },
    async stop() {
      await outside.stop()
      await server.stop()
      await database.drop()
    }
  }
}
