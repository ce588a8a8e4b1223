import { once } from 'node:events'

/** Serves an Express app on loopback, on a free port unless one is given. */
export async function listen(app, port = 0) {
  const server = app.listen(port, '127.0.0.1')
  await once(server, 'listening')

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async stop() {
      server.close().closeAllConnections()
      await once(server, 'close')
    }
  }
}
