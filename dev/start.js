import { parseArgs } from 'node:util'

import { createDatabaseIfMissing, DEV_DATABASE_URL } from './databases.js'
import { startEverything } from './startEverything.js'

const PREVIEW_PORT = 5173

async function prepareDatabase() {
  try {
    await createDatabaseIfMissing(DEV_DATABASE_URL)
  } catch (error) {
    const reason = error.message || error.code
    throw new Error(`PostgreSQL is away (${reason}). Start it, or set DATABASE_URL.`)
  }
}

try {
  const { values } = parseArgs({ options: { track: { type: 'string' } } })
  await prepareDatabase()
  const { previewUrl, server, stop } = await startEverything({
    databaseUrl: DEV_DATABASE_URL,
    apiPort: process.env.PORT ?? 3000,
    previewPort: PREVIEW_PORT,
    trackFile: values.track
  })
  process.once('SIGINT', stop)

  console.log(`Open ${previewUrl} and pick a test login. The API is at ${server.url}.`)
} catch (error) {
  console.error(error.message)
  process.exit(1)
}
