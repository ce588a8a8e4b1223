import assert from 'node:assert/strict'
import { readdir } from 'node:fs/promises'
import path from 'node:path'
import { describe, it } from 'node:test'

import { addCrew } from '../testing/crew.js'
import { NOON, ZONE_CENTRE } from '../testing/examples.js'
import { serverForSpecs } from '../testing/serverForSpecs.js'
import { createFakeBeacon } from './fakeBeacon.js'
import { generateOuting, readGpxOuting, shiftToEndAt } from './outings.js'

// With GPX_FOLDER set, the recorded tracks in that folder are replayed too.
async function loadOutings(folder) {
  const generated = generateOuting({ from: ZONE_CENTRE, legM: 50, legs: 450, intervalMin: 1 })
  const outings = { 'a generated outing': generated }
  const files = folder ? await readdir(folder) : []
  for (const file of files.filter(name => name.endsWith('.gpx'))) {
    outings[file] = await readGpxOuting(path.join(folder, file))
  }
  return outings
}

function describePoint({ fixAt, lat, lon }) {
  return [new Date(fixAt).toISOString(), Math.round(lat * 1e6), Math.round(lon * 1e6)]
}

describe('the fake beacon', async () => {
  const server = await serverForSpecs()

  async function setUp() {
    const { beacon, wearer } = await addCrew(server)
    const bracelet = createFakeBeacon({
      identity: beacon,
      serverUrl: server.url,
      now: server.clock.now
    })
    return { beacon, wearer, bracelet }
  }

  for (const [name, course] of Object.entries(await loadOutings(process.env.GPX_FOLDER))) {
    it(`gets ${name} through whole, with a stretch by SMS and one out of coverage`, async () => {
      const { beacon, wearer, bracelet } = await setUp()
      const outing = shiftToEndAt(course, NOON)
      const stretchLength = Math.ceil(outing.length / 4)
      const unsent = [...outing]

      for (const coverage of ['data', 'sms', 'none', 'data']) {
        await bracelet.setCoverage(coverage)
        await bracelet.sendFixes(unsent.splice(0, stretchLength))
      }

      const { body: track } = await wearer.get(`${beacon.path}/fixes`)
      assert.deepEqual(track.map(describePoint), outing.map(describePoint))
      assert.equal(track.filter(fix => fix.transport === 'sms').length, stretchLength)
    })
  }

  it('keeps a press until coverage returns', async () => {
    const { beacon, wearer, bracelet } = await setUp()
    await bracelet.setCoverage('none')
    await bracelet.press()
    assert.equal((await beacon.seenBy(wearer)).state, 'off')

    await bracelet.setCoverage('sms')

    assert.equal((await beacon.seenBy(wearer)).state, 'alert')
  })

  it('confirms settings that reach it by SMS', async () => {
    const { beacon, wearer, bracelet } = await setUp()
    await bracelet.sendFixes([ZONE_CENTRE])
    await wearer.put(`${beacon.path}/settings`, { gpsIntervalMin: 20 })
    await server.settle()

    await bracelet.receiveSms(server.outside.sms.received[0].text)

    const { settings, reportedIntervalMin } = await beacon.seenBy(wearer)
    assert.deepEqual([settings.syncState, reportedIntervalMin], ['applied', 20])
  })
})
