import { after, beforeEach } from 'node:test'

import { startTestServer } from './testServer.js'

/** One server for all the tests of a spec file. Each test starts at noon, with its own people. */
export async function serverForSpecs(start = startTestServer) {
  const server = await start()
  beforeEach(() => server.reset())
  after(() => server.stop())
  return server
}
