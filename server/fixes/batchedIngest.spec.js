import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { addCrew } from '../../dev/testing/crew.js'
import { exampleReport, fixAt, NOON } from '../../dev/testing/examples.js'
import { serverForSpecs } from '../../dev/testing/serverForSpecs.js'
import { createBatchedIngest } from './batchedIngest.js'
import { decodeCommand, encodeReport } from './protocol/frames.js'

const PRESS = { alarm: { type: 'manual', number: 1, at: NOON } }

describe('frames that share a transaction', async () => {
  const server = await serverForSpecs()
  const ingestFrame = createBatchedIngest(server.context)

  function ingest(beacon, details, transport = 'data') {
    return ingestFrame({ frame: encodeReport(beacon, exampleReport(details)), transport })
  }

  it('each get their own answer', async () => {
    const { beacon } = await addCrew(server)

    const [refused, command] = await Promise.all([
      ingest({ ...beacon, number: 1 }),
      ingest(beacon, { sequence: 7 })
    ])

    assert.equal(refused, null)
    assert.equal(decodeCommand(beacon.key, command).ackSequence, 7)
  })

  it('leave the status of the newest report when they are from one beacon', async () => {
    const { beacon, wearer } = await addCrew(server)

    await Promise.all([2, 3, 1].map(sequence => ingest(beacon, { sequence, batteryPct: sequence })))

    assert.equal((await beacon.seenBy(wearer)).batteryPct, 3)
  })

  it('count once, by the first transport, when they are copies', async () => {
    const { beacon, wearer } = await addCrew(server)
    const report = { ...PRESS, fixes: [fixAt('11:59')] }

    await Promise.all([ingest(beacon, report, 'sms'), ingest(beacon, report, 'data')])

    const { openAlerts, lastFix } = await beacon.seenBy(wearer)
    assert.deepEqual([openAlerts.length, lastFix.transport], [1, 'sms'])
  })

  it('tell referents of a first fix that follows the press', async () => {
    const { beacon, wearer } = await addCrew(server)

    await Promise.all([
      ingest(beacon, PRESS),
      ingest(beacon, { sequence: 2, fixes: [fixAt('12:00')] })
    ])

    const [alert] = (await beacon.seenBy(wearer)).openAlerts
    const { deliveries } = (await wearer.get(`/alerts/${alert.id}`)).body
    assert.equal(deliveries.at(-1).occasion, 'firstFix')
  })

  it('lose no alarm to a frame that makes the transaction fail', async () => {
    const { beacon, wearer } = await addCrew(server)
    const { beacon: broken } = await addCrew(server)
    await server.context.db.rows(`UPDATE beacons SET sealed_key = '' WHERE id = $1`, [broken.id])

    await Promise.all([assert.rejects(ingest(broken), /BEACON_KEYS_SECRET/), ingest(beacon, PRESS)])

    assert.equal((await beacon.seenBy(wearer)).state, 'alert')
  })
})
