import assert from 'node:assert/strict'
import { it } from 'node:test'

import { assertRefused } from '../../testing/assertRefused.js'
import { addCrew } from '../../testing/crew.js'
import { fixAt } from '../../testing/examples.js'
import { describeContract } from './describeContract.js'

describeContract('settings', server => {
  async function setUp() {
    const crew = await addCrew(server)
    const { beacon, wearer } = crew
    return {
      ...crew,
      save: (changes, account = wearer) => account.put(`${beacon.path}/settings`, changes),
      syncState: async () => (await beacon.seenBy(wearer)).settings.syncState
    }
  }

  it('acceptance check 8: are pending after a save, and applied after the next fix', async () => {
    const { beacon, save, syncState } = await setUp()

    const { body } = await save({ gpsIntervalMin: 20 })
    assert.equal(body.syncState, 'pending')

    await beacon.report({ settingsVersion: 1, gpsIntervalMin: 20, fixes: [fixAt('12:00')] })
    assert.equal(await syncState(), 'applied')
  })

  it('stay pending when a report states an older version', async () => {
    const { beacon, save, syncState } = await setUp()
    await save({ gpsIntervalMin: 20 })
    await save({ gpsIntervalMin: 5 })

    await beacon.report({ settingsVersion: 1, fixes: [fixAt('12:00')] })

    assert.equal(await syncState(), 'pending')
  })

  it('stay pending when the report carries no fix', async () => {
    const { beacon, save, syncState } = await setUp()
    await save({ gpsIntervalMin: 20 })

    await beacon.report({ settingsVersion: 1, fixes: [] })

    assert.equal(await syncState(), 'pending')
  })

  it('are applied by a report whose fix is a duplicate', async () => {
    const { beacon, save, syncState } = await setUp()
    await beacon.report({ fixes: [fixAt('11:55')] })
    await save({ gpsIntervalMin: 20 })

    await beacon.report({ settingsVersion: 1, fixes: [fixAt('11:55')] })

    assert.equal(await syncState(), 'applied')
  })

  it('keep the changes of two people who save at once', async () => {
    const { beacon, owner, referent, save } = await setUp()

    await Promise.all([
      save({ gpsIntervalMin: 5 }, owner),
      save({ immobilityEnabled: true }, referent)
    ])

    const { settings } = await beacon.seenBy(owner)
    assert.deepEqual([settings.gpsIntervalMin, settings.immobilityEnabled], [5, true])
  })

  it('share the position from the moment that the wearer saves', async () => {
    const { beacon, referent, save } = await setUp()

    await save({ shareMode: 'always' })

    assert.equal((await referent.get(`${beacon.path}/fixes`)).status, 200)
  })

  it('let nobody but the wearer change sharing', async () => {
    const { owner, save } = await setUp()

    const response = await save({ shareMode: 'always' }, owner)

    assertRefused(response, 403, 'Only the wearer can change position sharing')
  })

  const refusals = [
    [{ gpsIntervalMin: 7 }, 'The interval must be 5, 10, 15 or 20 minutes'],
    [{ zoneRadiusM: 99 }, 'The radius must be between 100 m and 20 km'],
    [{ zoneRadiusM: 20001 }, 'The radius must be between 100 m and 20 km'],
    [{ zoneEnabled: true }, 'The control zone needs a centre'],
    [{ zoneLat: 47.5 }, 'The centre needs both a latitude and a longitude'],
    [{ zoneLat: 91, zoneLon: 0 }, 'Invalid zoneLat'],
    [{ interval: 5 }, 'There is no setting to save']
  ]

  for (const [changes, message] of refusals) {
    it(`refuse ${JSON.stringify(changes)} and stay as they are`, async () => {
      const { save, syncState } = await setUp()

      assertRefused(await save(changes), 400, message)
      assert.equal(await syncState(), 'applied')
    })
  }
})
