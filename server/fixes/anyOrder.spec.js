import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import fc from 'fast-check'

import { transmit } from '../../dev/fakeBeacon/radio.js'
import { addCrew } from '../../dev/testing/crew.js'
import { exampleReport, fixAt, NOON } from '../../dev/testing/examples.js'
import { serverForSpecs } from '../../dev/testing/serverForSpecs.js'
import { startServer } from '../startServer.js'
import { encodeReport } from './protocol/frames.js'

function fixAtMinute(minute) {
  return fixAt(`11:${minute}`, { lat: minute })
}

const anyReports = fc
  .array(
    fc.record({
      batteryPct: fc.integer({ min: 0, max: 100 }),
      fixes: fc.array(fc.integer({ min: 10, max: 59 }).map(fixAtMinute), { maxLength: 4 })
    }),
    { minLength: 1, maxLength: 5 }
  )
  .map(reports => reports.map((report, index) => ({ ...report, sequence: index + 1 })))

// Each report once or more, each copy by either transport, all in any order.
function anyArrivalOf(reports) {
  const anyTransports = fc.array(fc.constantFrom('data', 'sms'), { minLength: 1, maxLength: 3 })
  const copiesOf = report =>
    anyTransports.map(all => all.map(transport => ({ ...report, transport })))
  return fc
    .tuple(...reports.map(copiesOf))
    .map(copies => copies.flat())
    .chain(copies => fc.shuffledSubarray(copies, { minLength: copies.length }))
}

describe('reports', async () => {
  const server = await serverForSpecs()

  it('give the same track, last fix and battery in any order and repetition', async () => {
    const owner = await server.addAccount()
    const anyCase = anyReports.chain(reports =>
      fc.tuple(fc.constant(reports), anyArrivalOf(reports))
    )

    const property = fc.asyncProperty(anyCase, async ([reports, arrivals]) => {
      const beacon = await server.addBeacon({ owner })
      for (const arrival of arrivals) await beacon.report(arrival)

      const latitudes = new Set(reports.flatMap(report => report.fixes.map(fix => fix.lat)))
      const expectedTrack = [...latitudes].sort()
      const { body: track } = await owner.get(`${beacon.path}/fixes`)
      const { lastFix, batteryPct } = await beacon.seenBy(owner)
      assert.deepEqual(
        track.map(fix => fix.lat),
        expectedTrack
      )
      assert.equal(lastFix?.lat, expectedTrack.at(-1))
      assert.equal(batteryPct, reports.at(-1).batteryPct)
    })

    await fc.assert(property, { seed: 196, numRuns: 40 })
  })

  it('count once when they reach two servers by both transports at once', async test => {
    const second = await startServer(server.context)
    test.after(second.stop)
    const { beacon, wearer } = await addCrew(server)
    const alarm = { type: 'manual', number: 1, at: NOON }
    const frame = encodeReport(beacon, exampleReport({ alarm, fixes: [fixAt('11:59')] }))

    const replies = await Promise.all([
      transmit(server.url, { frame, transport: 'data' }),
      transmit(server.url, { frame, transport: 'sms' }),
      transmit(second.url, { frame, transport: 'data' }),
      transmit(second.url, { frame, transport: 'sms' })
    ])

    assert.equal(replies.includes(null), false)
    assert.equal((await beacon.seenBy(wearer)).openAlerts.length, 1)
    assert.equal((await wearer.get(`${beacon.path}/fixes`)).body.length, 1)
  })
})
