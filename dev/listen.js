import { once } from 'node:events'

/** Serves an Express app on a free loopback port. */
export async function listen(app) {
  const server = app.listen(0, '127.0.0.1')
  await once(server, 'listening')

  return {
    server,
    url: `http://127.0.0.1:${server.address().port}`,
    async stop() {
      server.close().closeAllConnections()
      await once(server, 'close')
    }
  }
}
