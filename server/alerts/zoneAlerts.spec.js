import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { addCrew } from '../../dev/testing/crew.js'
import { fixAt, northOfCentre, ZONE_OF_500_M } from '../../dev/testing/examples.js'
import { serverForSpecs } from '../../dev/testing/serverForSpecs.js'

const INSIDE = northOfCentre(499)
const OUTSIDE = northOfCentre(501)

describe('a control zone of 500 m', async () => {
  const server = await serverForSpecs()

  async function setUp(settings = ZONE_OF_500_M) {
    const { beacon, referent } = await addCrew(server, settings)

    /** Resolves with the open alerts. */
    async function send(...fixes) {
      await beacon.report({ fixes })
      return (await beacon.seenBy(referent)).openAlerts
    }

    return { referent, send }
  }

  it('acceptance check 7: opens an alert at a fix 800 m out, and no other at the next', async () => {
    const { send } = await setUp()

    const afterFirst = await send(fixAt('11:50', northOfCentre(800)))
    const afterSecond = await send(fixAt('11:55', northOfCentre(900)))

    assert.equal(afterFirst[0].type, 'zone')
    assert.deepEqual(afterSecond, afterFirst)
  })

  it('opens none just inside', async () => {
    const { send } = await setUp()

    assert.deepEqual(await send(fixAt('11:50', INSIDE)), [])
  })

  it('opens none when it is off', async () => {
    const { send } = await setUp({ ...ZONE_OF_500_M, zoneEnabled: false })

    assert.deepEqual(await send(fixAt('11:50', OUTSIDE)), [])
  })

  it('opens one however poor the accuracy', async () => {
    const { send } = await setUp()

    const alerts = await send(fixAt('11:50', { ...OUTSIDE, accuracyM: 2000 }))

    assert.equal(alerts.length, 1)
  })

  it('opens one alert for outside, a late inside, then outside', async () => {
    const { send } = await setUp()
    await send(fixAt('10:20', OUTSIDE))
    await send(fixAt('10:05', INSIDE))

    const alerts = await send(fixAt('10:25', OUTSIDE))

    assert.deepEqual(
      alerts.map(alert => alert.startedAt),
      ['2027-01-07T10:20:00.000Z']
    )
  })

  it('opens no other while the first is acknowledged', async () => {
    const { referent, send } = await setUp()
    const [first] = await send(fixAt('10:20', OUTSIDE))
    await referent.post(`/alerts/${first.id}/ack`)
    await send(fixAt('10:05', INSIDE))

    const alerts = await send(fixAt('10:25', OUTSIDE))

    assert.deepEqual(
      alerts.map(alert => alert.id),
      [first.id]
    )
  })

  it('opens another once the first is closed', async () => {
    const { referent, send } = await setUp()
    const [first] = await send(fixAt('10:20', OUTSIDE))
    await referent.post(`/alerts/${first.id}/close`, { reason: 'rescued' })

    const [second] = await send(fixAt('10:25', OUTSIDE))

    assert.equal(second.startedAt, '2027-01-07T10:25:00.000Z')
  })

  it('ignores a late fix from outside', async () => {
    const { send } = await setUp()
    await send(fixAt('10:20', INSIDE))

    assert.deepEqual(await send(fixAt('10:05', OUTSIDE)), [])
  })

  it('starts the alert at the first outside fix of a backlog', async () => {
    const { send } = await setUp()

    const [alert] = await send(
      fixAt('10:30', INSIDE),
      fixAt('10:20', OUTSIDE),
      fixAt('10:10', OUTSIDE)
    )

    assert.equal(alert.startedAt, '2027-01-07T10:10:00.000Z')
  })
})
