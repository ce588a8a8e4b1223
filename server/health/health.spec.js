import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { assertRefused } from '../../dev/testing/assertRefused.js'
import { startTestServer } from '../../dev/testing/testServer.js'

describe('GET /health', () => {
  async function startServerFor(test) {
    const server = await startTestServer()
    test.after(() => server.stop())
    return server
  }

  it('answers 200 when all is well', async test => {
    const server = await startServerFor(test)

    const { status } = await server.signedOut.get('/health')

    assert.equal(status, 200)
  })

  it('answers 503 when a due job has waited over a minute', async test => {
    const server = await startServerFor(test)
    const { db, jobs } = server.context
    await jobs.stop()

    await jobs.add(db, [{ queue: 'command', data: {}, delayMs: -61000 }])

    assertRefused(await server.signedOut.get('/health'), 503, 'A job has waited over a minute')
  })

  it('answers 503 when the database is away', async test => {
    const server = await startServerFor(test)

    await server.database.drop()

    assertRefused(await server.signedOut.get('/health'), 503, 'The database is away')
  })
})
