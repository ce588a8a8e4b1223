import assert from 'node:assert/strict'
import { randomBytes } from 'node:crypto'
import { describe, it } from 'node:test'

import { assertRefused } from '../../dev/testing/assertRefused.js'
import { addCrew } from '../../dev/testing/crew.js'
import { exampleReport, fixAt, NOON } from '../../dev/testing/examples.js'
import { serverForSpecs } from '../../dev/testing/serverForSpecs.js'
import { decodeCommand, encodeReport } from './protocol/frames.js'

describe('POST /ingest/data', async () => {
  const server = await serverForSpecs()
  const post = frame => server.signedOut.post('/ingest/data', frame)

  it('answers with the current settings and the sequence number of the report', async () => {
    const { beacon } = await addCrew(server, { gpsIntervalMin: 20, immobilityEnabled: true })

    const { body } = await beacon.report({ sequence: 41 })

    assert.deepEqual(decodeCommand(beacon.key, body), {
      ackSequence: 41,
      settingsVersion: 0,
      gpsIntervalMin: 20,
      immobilityEnabled: true
    })
  })

  it('answers a duplicate like the first copy', async () => {
    const { beacon } = await addCrew(server)
    const frame = encodeReport(beacon, exampleReport({ sequence: 7, fixes: [fixAt('11:55')] }))
    await post(frame)

    const { body } = await post(frame)

    assert.equal(decodeCommand(beacon.key, body).ackSequence, 7)
  })

  it('answers an unlinked beacon and stores nothing of it', async () => {
    const beacon = await server.addBeacon()
    const buyer = await server.addAccount()
    const alarm = { type: 'manual', number: 1, at: NOON }

    const { status } = await beacon.report({ alarm, fixes: [fixAt('11:59')] })
    const { body } = await buyer.post('/beacons/link', { serial: beacon.serial, code: beacon.code })

    assert.equal(status, 200)
    assert.equal(body.lastFix, null)
    assert.equal(body.state, 'off')
  })

  it('takes the highest sequence and alarm numbers that a frame can hold', async () => {
    const { beacon, owner } = await addCrew(server)
    const highest = 2 ** 32 - 1

    await beacon.report({ sequence: highest, alarm: { type: 'manual', number: highest, at: NOON } })

    assert.equal((await beacon.seenBy(owner)).state, 'alert')
  })

  it('refuses a frame under another key', async () => {
    const { beacon } = await addCrew(server)
    const frame = encodeReport({ ...beacon, key: randomBytes(32) }, exampleReport())

    assertRefused(await post(frame), 400, 'Invalid frame')
  })

  it('refuses a frame from an unknown beacon', async () => {
    const frame = encodeReport({ number: 1, key: randomBytes(32) }, exampleReport())

    assertRefused(await post(frame), 400, 'Invalid frame')
  })

  it('refuses an empty body', async () => {
    assertRefused(await post(), 400, 'Invalid frame')
  })

  it('refuses a body over 2 KB', async () => {
    assertRefused(await post(Buffer.alloc(2049)), 413, 'The request is too large')
  })

  it('logs why a fix was dropped, without its position', async () => {
    const { beacon } = await addCrew(server)

    await beacon.report({ fixes: [fixAt('11:55', { lat: 95.1234 })] })

    assert.match(server.logLines.at(-1), /outOfRange/)
    assert.doesNotMatch(server.logLines.join(), /95\.1234/)
  })
})
