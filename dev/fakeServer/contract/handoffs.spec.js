import assert from 'node:assert/strict'
import { it } from 'node:test'

import { assertRefused } from '../../testing/assertRefused.js'
import { addCrew } from '../../testing/crew.js'
import { at } from '../../testing/examples.js'
import { describeContract } from './describeContract.js'

describeContract('a handoff at 12:10, of an alert that started at noon', server => {
  async function setUp() {
    const crew = await addCrew(server)
    const alert = await crew.beacon.press()
    const path = `/alerts/${alert.id}`
    server.clock.set(at('12:10'))

    async function handOff(account, time) {
      const { body } = await account.post(`${path}/rescue-handoff`, { handoffAt: at(time) })
      return body
    }

    return { ...crew, path, handOff }
  }

  const datings = [
    { stated: '12:05', kept: '12:05' },
    { stated: '09:00', kept: '12:00' },
    { stated: '15:00', kept: '12:10' }
  ]

  for (const { stated, kept } of datings) {
    it(`is dated ${kept} when the phone says ${stated}`, async () => {
      const { referent, handOff } = await setUp()

      const alert = await handOff(referent, stated)

      assert.equal(alert.rescueHandoffAt, at(kept).toISOString())
    })
  }

  it('leaves the time of an earlier handoff', async () => {
    const { owner, referent, handOff } = await setUp()
    await handOff(referent, '12:05')

    const alert = await handOff(owner, '12:08')

    assert.equal(alert.rescueHandoffAt, '2027-01-07T12:05:00.000Z')
  })

  it('is recorded once however often it is sent', async () => {
    const { referent, handOff } = await setUp()
    await handOff(referent, '12:05')

    const { handoff } = await handOff(referent, '12:05')

    assert.deepEqual(
      handoff.callers.map(caller => caller.displayName),
      ['Claire Martin']
    )
  })

  it('is recorded but not forwarded when the alert has closed', async () => {
    const { wearer, referent, path, handOff } = await setUp()
    await wearer.post(`${path}/close`, { reason: 'falseAlarm' })

    const alert = await handOff(referent, '12:05')

    assert.equal(alert.rescueHandoffAt, '2027-01-07T12:05:00.000Z')
    assert.equal(alert.handoff.status, 'notForwarded')
  })

  it('needs its time', async () => {
    const { referent, path } = await setUp()

    assertRefused(await referent.post(`${path}/rescue-handoff`, {}), 400, 'Missing handoffAt')
  })
})
