import { once } from 'node:events'

import { createGuessLimits } from './accounts/guessLimits.js'
import { createIdentityCheck } from './accounts/identityCheck.js'
import { createApp } from './app.js'
import { openDatabase } from './db/database.js'
import { migrate } from './db/migrate.js'

/** Migrates the database and serves. Every use case gets the `context` that is built here. */
export async function startServer({ config, log, now = () => new Date() }) {
  await migrate(config.DATABASE_URL)
  const db = openDatabase(config.DATABASE_URL, log)

  const context = {
    config,
    log,
    now,
    db,
    guessLimits: createGuessLimits(db.pool),
    checkIdentity: createIdentityCheck(config.SIGN_IN_PROVIDERS)
  }

  const httpServer = createApp(context).listen(config.PORT, config.HOST)
  await once(httpServer, 'listening')

  /** Finishes the work in hand. */
  async function stop() {
    await once(httpServer.close(), 'close')
    await db.close()
  }

  return { url: `http://${config.HOST}:${httpServer.address().port}`, context, stop }
}
