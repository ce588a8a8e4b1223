import { readConfig, serverSettings } from './config.js'
import { createLog } from './log.js'
import { startServer } from './startServer.js'

try {
  const log = createLog()
  const server = await startServer({ config: readConfig(serverSettings, process.env), log })
  process.once('SIGTERM', server.stop)
  process.once('SIGINT', server.stop)
  log.info({ url: server.url }, 'Listening')
} catch (error) {
  console.error(`Vigie cannot start:\n${error.message || error.code}`)
  process.exit(1)
}
