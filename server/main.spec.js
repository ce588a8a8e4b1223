import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { transmit } from '../dev/fakeBeacon/radio.js'
import { addCrew } from '../dev/testing/crew.js'
import { exampleReport } from '../dev/testing/examples.js'
import { connectPhone } from '../dev/testing/pushClient.js'
import { runScript } from '../dev/testing/runScript.js'
import { spawnServer } from '../dev/testing/serverProcess.js'
import { startTestServer } from '../dev/testing/testServer.js'
import { waitUntil } from '../dev/testing/waitUntil.js'
import { encodeReport } from './fixes/protocol/frames.js'

/** A server process that has committed an alert, and whose mail and SMS hang at the gateways. */
async function catchMidSend(test) {
  const server = await startTestServer()
  const { mail, sms } = server.outside
  const { beacon, referent } = await addCrew(server)

  // The test's own server must leave the jobs to the process.
  await server.context.jobs.stop()
  const sender = await spawnServer(server.settings)
  test.after(() => sender.kill('SIGKILL'))
  test.after(server.stop)

  mail.mode = 'hang'
  sms.mode = 'hang'
  const alarm = { type: 'manual', number: 1, at: new Date() }
  await transmit(sender.url, {
    frame: encodeReport(beacon, exampleReport({ alarm })),
    transport: 'data'
  })
  await waitUntil(() => mail.attempts.length > 0 && sms.attempts.length > 0)
  return { server, sender, referent, mail, sms }
}

describe('the server process', () => {
  it('names a malformed setting and stops', async () => {
    const { exitCode, output } = await runScript('server', [], { PORT: '' })

    assert.equal(exitCode, 1)
    assert.match(output, /^PORT is malformed$/m)
  })

  it('delivers everything after being killed between the commit and the sends', async test => {
    const { server, sender, referent, mail, sms } = await catchMidSend(test)

    await sender.kill('SIGKILL')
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

  it('finishes the sends in hand at SIGTERM', async test => {
    const { server, sender, referent, mail, sms } = await catchMidSend(test)
    const phone = await connectPhone(sender.url, referent)

    const exitCode = sender.kill('SIGTERM')
    await waitUntil(() => phone.closeCode)
    mail.answerHanging('ok')
    sms.answerHanging('ok')

    assert.equal(await exitCode, 0)
    const sent = await server.context.db.rows(
      `SELECT channel FROM deliveries WHERE status = 'sent' ORDER BY channel`
    )
    assert.deepEqual(sent, [{ channel: 'email' }, { channel: 'sms' }])
  })
})
