import assert from 'node:assert/strict'
import { it } from 'node:test'

import { assertRefused } from '../../testing/assertRefused.js'
import { addCrew } from '../../testing/crew.js'
import { at, fixAt } from '../../testing/examples.js'
import { describeContract } from './describeContract.js'

describeContract('an alert', server => {
  async function crewInAlert() {
    const crew = await addCrew(server)
    const alert = await crew.beacon.press({ fixes: [fixAt('11:58')] })
    return { ...crew, path: `/alerts/${alert.id}` }
  }

  it('opens at a press, with the wearer and the newest fix', async () => {
    const { referent, path } = await crewInAlert()

    const { body } = await referent.get(path)

    assert.equal(body.state, 'active')
    assert.equal(body.wearer.displayName, 'Léa Martin')
    assert.equal(body.startFixId, body.lastFixes.at(-1).id)
  })

  it('records who acknowledged it', async () => {
    const { referent, path } = await crewInAlert()

    const { body } = await referent.post(`${path}/ack`)

    assert.equal(body.state, 'acknowledged')
    assert.equal(body.acknowledgedBy, referent.id)
    assert.equal(body.acknowledgedByName, 'Claire Martin')
  })

  it('keeps its first acknowledgement', async () => {
    const { referent, path } = await crewInAlert()
    await referent.post(`${path}/ack`)
    server.clock.set(at('12:05'))

    const { body } = await referent.post(`${path}/ack`)

    assert.equal(body.acknowledgedAt, '2027-01-07T12:00:00.000Z')
  })

  it('cannot be acknowledged by the wearer', async () => {
    const { wearer, path } = await crewInAlert()

    assertRefused(await wearer.post(`${path}/ack`), 403, 'Only a referent can acknowledge an alert')
  })

  it('can be closed by the wearer as a false alarm', async () => {
    const { wearer, path } = await crewInAlert()

    const { body } = await wearer.post(`${path}/close`, { reason: 'falseAlarm' })

    assert.equal(body.closeReason, 'falseAlarm')
    assert.equal(body.beacon.state, 'on')
  })

  it('cannot be closed by a referent as a false alarm', async () => {
    const { referent, path } = await crewInAlert()

    const response = await referent.post(`${path}/close`, { reason: 'falseAlarm' })

    assertRefused(response, 403, 'A referent can only close an alert as rescued')
  })

  it('cannot be closed for an unknown reason', async () => {
    const { owner, path } = await crewInAlert()

    assertRefused(await owner.post(`${path}/close`, { reason: 'bored' }), 400, 'Invalid reason')
  })

  it('keeps the reason that it was first closed for', async () => {
    const { owner, referent, path } = await crewInAlert()
    await referent.post(`${path}/close`, { reason: 'rescued' })

    const { body } = await owner.post(`${path}/close`, { reason: 'falseAlarm' })

    assert.equal(body.closeReason, 'rescued')
  })

  it('stays closed when an acknowledgement comes late', async () => {
    const { owner, referent, path } = await crewInAlert()
    await owner.post(`${path}/close`, { reason: 'other' })

    const { body } = await referent.post(`${path}/ack`)

    assert.equal(body.state, 'closed')
  })
})
