import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { addCrew } from '../../dev/testing/crew.js'
import { at, fixAt, NOON, northOfCentre, ZONE_OF_500_M } from '../../dev/testing/examples.js'
import { serverForSpecs } from '../../dev/testing/serverForSpecs.js'

function pressed(number, time = NOON) {
  return { alarm: { type: 'manual', number, at: time } }
}

describe('an alarm', async () => {
  const server = await serverForSpecs()

  it('opens an alert when no position is known', async () => {
    const { beacon } = await addCrew(server)

    const alert = await beacon.press({ fixes: [] })

    assert.equal(alert.startFixId, null)
  })

  it('starts from the last known fix when it comes with none', async () => {
    const { beacon, referent } = await addCrew(server)
    await beacon.report({ fixes: [fixAt('10:00')] })

    const alert = await beacon.press({ fixes: [] })

    assert.equal(alert.startFixId, (await beacon.seenBy(referent)).lastFix.id)
  })

  it('opens an alert when its only fix is a duplicate', async () => {
    const { beacon, referent } = await addCrew(server)
    await beacon.report({ fixes: [fixAt('11:55')] })

    const alert = await beacon.press({ fixes: [fixAt('11:55')] })

    const { body } = await referent.get(`/alerts/${alert.id}`)
    assert.equal(body.lastFixes.length, 1)
  })

  it('counts however late it comes, from the time of the press', async () => {
    const { beacon } = await addCrew(server)
    await beacon.report({ sequence: 9, fixes: [fixAt('11:55')] })

    const alert = await beacon.press({ ...pressed(1, at('08:00')), sequence: 2, transport: 'sms' })

    assert.equal(alert.startedAt, '2027-01-07T08:00:00.000Z')
  })

  it('starts at its arrival when its time is implausible', async () => {
    const { beacon } = await addCrew(server)

    const alert = await beacon.press(pressed(1, new Date(0)))

    assert.equal(alert.startedAt, '2027-01-07T12:00:00.000Z')
  })

  it('never reopens a closed alert when it is repeated', async () => {
    const { beacon, wearer } = await addCrew(server)
    const alert = await beacon.press(pressed(7))
    await wearer.post(`/alerts/${alert.id}/close`, { reason: 'falseAlarm' })

    assert.equal(await beacon.press({ ...pressed(7), transport: 'sms' }), undefined)
  })

  it('counts when a higher number overtook it', async () => {
    const { beacon } = await addCrew(server)
    await beacon.press(pressed(8))

    const alert = await beacon.lieStill({ alarm: { type: 'immobility', number: 7, at: NOON } })

    assert.equal(alert.type, 'immobility')
  })

  it('changes nothing when it is a press during a manual alert', async () => {
    const { beacon } = await addCrew(server)
    const first = await beacon.press()

    assert.deepEqual(await beacon.press(), first)
  })

  it('opens nothing when it is a press during another active alert', async () => {
    const { beacon } = await addCrew(server)
    await beacon.lieStill()

    assert.equal(await beacon.press(), undefined)
  })

  it('opens a manual alert when the others are acknowledged', async () => {
    const { beacon, referent } = await addCrew(server)
    const immobility = await beacon.lieStill()
    await referent.post(`/alerts/${immobility.id}/ack`)

    assert.equal((await beacon.press()).state, 'active')
  })

  it('is not held back by a zone alert from the same report', async () => {
    const { beacon } = await addCrew(server, ZONE_OF_500_M)

    const alert = await beacon.press({ fixes: [fixAt('11:59', northOfCentre(800))] })

    assert.equal(alert.type, 'manual')
  })

  it('keeps the beacon in alert after it is switched off', async () => {
    const { beacon, referent } = await addCrew(server)
    await beacon.press()

    await beacon.report({ on: false })

    assert.equal((await beacon.seenBy(referent)).state, 'alert')
  })

  it('counts after the subscription has ended', async () => {
    const { beacon } = await addCrew(server)
    server.clock.set(new Date('2029-01-07T12:00Z'))

    assert.equal((await beacon.press()).state, 'active')
  })
})
