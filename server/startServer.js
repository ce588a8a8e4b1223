import { once } from 'node:events'

import { createGuessLimits } from './accounts/guessLimits.js'
import { createIdentityCheck } from './accounts/identityCheck.js'
import { createApp } from './app.js'
import { sendCommandBySms } from './beacons/commandBySms.js'
import { openDatabase } from './db/database.js'
import { openJobQueue } from './db/jobQueue.js'
import { migrate } from './db/migrate.js'
import { listenForSignals } from './db/signals.js'
import { startPushing } from './deliveries/pushToPhones.js'
import { sendDelivery } from './deliveries/sendDelivery.js'
import { remindIfUnacknowledged } from './deliveries/tellReferents.js'
import { createMailGateway } from './gateways/mail.js'
import { createRescueCentre } from './gateways/rescueCentre.js'
import { createSmsGateway } from './gateways/sms.js'
import { sendCaseMessage } from './rescue/outbox.js'

// Each queue has its own worker, so that a gateway that hangs holds up no other.
const JOB_HANDLERS = {
  command: sendCommandBySms,
  email: sendDelivery,
  sms: sendDelivery,
  reminder: remindIfUnacknowledged,
  rescue: sendCaseMessage
}

/** Migrates the database and serves. Every use case gets the `context` that is built here. */
export async function startServer({ config, log, now = () => new Date() }) {
  await migrate(config.DATABASE_URL)

  // Jobs have a pool of their own, so that requests cannot leave an alert without a connection.
  const db = openDatabase(config.DATABASE_URL, log)
  const jobDb = openDatabase(config.DATABASE_URL, log)
  const signals = await listenForSignals(config.DATABASE_URL, log)
  const jobs = await openJobQueue({ db: jobDb, signals, log }, Object.keys(JOB_HANDLERS))

  const context = {
    config,
    log,
    now,
    db,
    jobs,
    guessLimits: createGuessLimits(db.pool),
    checkIdentity: createIdentityCheck(config.SIGN_IN_PROVIDERS),
    gateways: {
      mail: createMailGateway(config),
      sms: createSmsGateway(config),
      rescueCentre: createRescueCentre(config)
    }
  }

  const jobContext = { ...context, db: jobDb }
  for (const [queue, handle] of Object.entries(JOB_HANDLERS)) {
    jobs.work(queue, data => handle(jobContext, data))
  }

  const httpServer = createApp(context).listen(config.PORT, config.HOST)
  await once(httpServer, 'listening')
  const pushing = startPushing(jobContext, { httpServer, signals })

  /** Finishes the work in hand. */
  async function stop() {
    pushing.stop()
    // A proxy's keep-alive connections would otherwise go on bringing requests.
    httpServer.prependListener('request', (request, response) =>
      response.setHeader('Connection', 'close')
    )
    await once(httpServer.close(), 'close')
    await jobs.stop()
    context.gateways.mail.close()
    await Promise.all([signals.close(), db.close(), jobDb.close()])
  }

  return { url: `http://${config.HOST}:${httpServer.address().port}`, context, stop }
}
