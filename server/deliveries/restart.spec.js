import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { transmit } from '../../dev/fakeBeacon/radio.js'
import { addCrew } from '../../dev/testing/crew.js'
import { exampleReport } from '../../dev/testing/examples.js'
import { connectPhone } from '../../dev/testing/pushClient.js'
import { spawnServer } from '../../dev/testing/serverProcess.js'
import { startTestServer } from '../../dev/testing/testServer.js'
import { waitUntil } from '../../dev/testing/waitUntil.js'
import { encodeReport } from '../fixes/protocol/frames.js'

describe('a server killed between the commit and the sends', () => {
  it('delivers everything after a restart', async test => {
    const server = await startTestServer()
    const { mail, sms } = server.outside
    const { beacon, referent } = await addCrew(server)
    const alarm = { type: 'manual', number: 1, at: new Date() }
    const frame = encodeReport(beacon, exampleReport({ alarm }))

    // The test's own server must leave the jobs to the two processes.
    await server.context.jobs.stop()
    const doomed = await spawnServer(server.settings)
    test.after(() => doomed.kill('SIGKILL'))
    test.after(server.stop)
    mail.mode = 'hang'
    sms.mode = 'hang'
    await transmit(doomed.url, { frame, transport: 'data' })
    await waitUntil(() => mail.attempts.length > 0 && sms.attempts.length > 0)

    await doomed.kill('SIGKILL')
    server.outside.resetGateways()
    const restarted = await spawnServer(server.settings)
    test.after(() => restarted.kill('SIGKILL'))
    const phone = await connectPhone(restarted.url, referent)

    const inboxes = [mail.received, sms.received, phone.loud]
    await waitUntil(() => inboxes.every(inbox => inbox.length > 0))
    assert.deepEqual(
      inboxes.map(inbox => inbox.length),
      [1, 1, 1]
    )
  })
})
