import assert from 'node:assert/strict'
import { it } from 'node:test'

import { assertRefused } from '../../testing/assertRefused.js'
import { addCrew } from '../../testing/crew.js'
import { fixAt, fixDated, ZONE_OF_500_M } from '../../testing/examples.js'
import { describeContract } from './describeContract.js'

describeContract('fixes', server => {
  async function setUp(settings) {
    const { beacon, wearer } = await addCrew(server, settings)

    async function track(query = '') {
      const { body } = await wearer.get(`${beacon.path}/fixes${query}`)
      return body.map(fix => `${fix.fixAt.slice(11, 16)} by ${fix.transport}`)
    }

    return { beacon, wearer, track, seen: () => beacon.seenBy(wearer) }
  }

  it('put a late SMS in its place in the track', async () => {
    const { beacon, track } = await setUp()

    await beacon.report({ sequence: 2, fixes: [fixAt('10:10')] })
    await beacon.report({ sequence: 1, fixes: [fixAt('10:05')], transport: 'sms' })

    assert.deepEqual(await track(), ['10:05 by sms', '10:10 by data'])
  })

  it('keep the marker and battery of the newer report when an SMS comes late', async () => {
    const { beacon, seen } = await setUp()

    await beacon.report({ sequence: 2, batteryPct: 60, fixes: [fixAt('10:10')] })
    await beacon.report({ sequence: 1, batteryPct: 61, fixes: [fixAt('10:05')], transport: 'sms' })

    const { lastFix, batteryPct } = await seen()
    assert.deepEqual([lastFix.fixAt, batteryPct], ['2027-01-07T10:10:00.000Z', 60])
  })

  it('keep only the first copy of a fix that comes again by SMS', async () => {
    const { beacon, track } = await setUp()

    await beacon.report({ sequence: 1, fixes: [fixAt('10:00')] })
    await beacon.report({ sequence: 2, fixes: [fixAt('10:05')] })
    await beacon.report({ sequence: 1, fixes: [fixAt('10:00')], transport: 'sms' })

    assert.deepEqual(await track(), ['10:00 by data', '10:05 by data'])
  })

  it('let no fix dated ten years ahead hide a good one', async () => {
    const { beacon, seen } = await setUp()

    await beacon.report({ fixes: [fixDated('2037-01-07T12:00Z')] })
    await beacon.report({ fixes: [fixAt('11:59')] })

    assert.equal((await seen()).lastFixAt, '2027-01-07T11:59:00.000Z')
  })

  it('are corrected for a GPS week rollover', async () => {
    const { beacon, seen } = await setUp()

    await beacon.report({ fixes: [fixDated('2007-05-24T12:00Z')] })

    assert.equal((await seen()).lastFixAt, '2027-01-07T12:00:00.000Z')
  })

  it('take only the battery from a report at 0,0', async () => {
    const { beacon, seen } = await setUp(ZONE_OF_500_M)

    await beacon.report({ batteryPct: 40, fixes: [fixAt('11:55', { lat: 0, lon: 0 })] })

    const { lastFix, openAlerts, batteryPct } = await seen()
    assert.deepEqual(
      { lastFix, openAlerts, batteryPct },
      { lastFix: null, openAlerts: [], batteryPct: 40 }
    )
  })

  it('are valid on the Greenwich meridian', async () => {
    const { beacon, track } = await setUp()

    await beacon.report({ fixes: [fixAt('11:55', { lat: 49.4, lon: 0 })] })

    assert.deepEqual(await track(), ['11:55 by data'])
  })

  it('count when another fix of their report is out of range', async () => {
    const { beacon, track } = await setUp()

    await beacon.report({ fixes: [fixAt('11:50', { lon: 181 }), fixAt('11:55')] })

    assert.deepEqual(await track(), ['11:55 by data'])
  })

  it('are listed from 24 hours ago, with no end, by default', async () => {
    const { beacon, track } = await setUp()

    await beacon.report({ fixes: [fixDated('2027-01-06T11:59Z'), fixAt('12:01')] })

    assert.deepEqual(await track(), ['12:01 by data'])
  })

  it('are listed for the period asked for', async () => {
    const { beacon, track } = await setUp()
    await beacon.report({ fixes: [fixAt('09:00'), fixAt('10:00'), fixAt('11:00')] })

    const listed = await track('?since=2027-01-07T09:30:00Z&until=2027-01-07T10:30:00Z')

    assert.deepEqual(listed, ['10:00 by data'])
  })

  it('are not listed for more than 31 days', async () => {
    const { beacon, wearer } = await setUp()

    const response = await wearer.get(`${beacon.path}/fixes?since=2026-12-01T00:00:00Z`)

    assertRefused(response, 400, 'Maximum 31 days at a time')
  })

  it('do not switch a beacon back on when they come late', async () => {
    const { beacon, seen } = await setUp()

    await beacon.report({ sequence: 2, on: false })
    await beacon.report({ sequence: 1, on: true, fixes: [fixAt('11:50')] })

    assert.equal((await seen()).state, 'off')
  })
})
