import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { SMS_INBOUND_HEADERS } from '../../dev/outside/smsGateway.js'
import { addCrew } from '../../dev/testing/crew.js'
import { exampleReport, fixAt } from '../../dev/testing/examples.js'
import { serverForSpecs } from '../../dev/testing/serverForSpecs.js'
import { startTestServer } from '../../dev/testing/testServer.js'
import { encodeReport } from './protocol/frames.js'

describe('POST /ingest/sms', async () => {
  const server = await serverForSpecs()

  function post(text, headers = SMS_INBOUND_HEADERS) {
    return server.signedOut.post('/ingest/sms', Buffer.from(text), headers)
  }

  it('ignores white space around the frame', async () => {
    const { beacon, wearer } = await addCrew(server)
    const frame = encodeReport(beacon, exampleReport({ fixes: [fixAt('11:55')] }))

    await post(` ${frame.toString('base64')}\r\n`)

    assert.equal((await beacon.seenBy(wearer)).lastFix.transport, 'sms')
  })

  it('answers an empty 200 to a text that is no frame', async () => {
    const { status, body } = await post('Your parcel is waiting')

    assert.deepEqual([status, body.length], [200, 0])
  })

  it('refuses wrong credentials', async () => {
    const { status } = await post('AQAA', { Authorization: `Basic ${btoa('gateway:wrong')}` })

    assert.equal(status, 401)
  })

  it('answers 500 when the database is away, so that the gateway retries', async test => {
    const failing = await startTestServer()
    test.after(failing.stop)
    const { beacon } = await addCrew(failing)
    await failing.database.drop()

    const { status } = await beacon.report({ transport: 'sms' })

    assert.equal(status, 500)
  })
})
