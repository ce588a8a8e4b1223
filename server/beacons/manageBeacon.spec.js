import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { assertRefused } from '../../dev/testing/assertRefused.js'
import { addCrew } from '../../dev/testing/crew.js'
import { serverForSpecs } from '../../dev/testing/serverForSpecs.js'

describe('a beacon', async () => {
  const server = await serverForSpecs()

  async function resell({ owner, beacon }) {
    await owner.delete(beacon.path)
    const buyer = await server.addAccount()
    const { body } = await buyer.post('/beacons/link', { serial: beacon.serial, code: beacon.code })
    return body
  }

  it('keeps any name as text', async () => {
    const { owner, wearer, beacon } = await addCrew(server)

    await owner.patch(beacon.path, { name: "L'Étoile'); --" })

    assert.equal((await beacon.seenBy(wearer)).name, "L'Étoile'); --")
  })

  it('passes from its owner to a member', async () => {
    const { owner, wearer, beacon } = await addCrew(server)

    await owner.post(`${beacon.path}/transfer`, { userId: wearer.id })

    assert.deepEqual((await beacon.seenBy(wearer)).roles, ['owner', 'wearer'])
    assert.equal(await beacon.seenBy(owner), undefined)
  })

  it('does not pass to a stranger', async () => {
    const { owner, beacon } = await addCrew(server)
    const stranger = await server.addAccount()

    const response = await owner.post(`${beacon.path}/transfer`, { userId: stranger.id })

    assertRefused(response, 400, 'The new owner must be the wearer or a referent')
  })

  it('loses its people when it is resold', async () => {
    const crew = await addCrew(server)

    await resell(crew)

    assert.equal(await crew.beacon.seenBy(crew.referent), undefined)
  })

  it('gets default settings under a higher version when it is resold', async () => {
    const crew = await addCrew(server)
    await crew.owner.put(`${crew.beacon.path}/settings`, { gpsIntervalMin: 5 })

    const { settings } = await resell(crew)

    assert.deepEqual([settings.gpsIntervalMin, settings.version], [10, 2])
  })

  it('gets no new first year when it is resold', async () => {
    const crew = await addCrew(server)
    server.clock.set(new Date('2027-09-01T12:00Z'))

    assert.equal((await resell(crew)).subscriptionEndsAt, '2028-01-07')
  })
})
