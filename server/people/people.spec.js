import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { assertRefused } from '../../dev/testing/assertRefused.js'
import { addCrew, membershipPath } from '../../dev/testing/crew.js'
import { serverForSpecs } from '../../dev/testing/serverForSpecs.js'

describe('the people of a beacon', async () => {
  const server = await serverForSpecs()

  async function setUp() {
    const owner = await server.addAccount()
    const beacon = await server.addBeacon({ owner })
    const invite = ({ email }, role) => owner.post(`${beacon.path}/invites`, { email, role })
    return { owner, beacon, invite, guest: await server.addAccount() }
  }

  /** Has eight people do the same thing at once, and resolves with the sorted statuses. */
  async function race(attempt) {
    const accounts = await Promise.all(Array.from({ length: 8 }, () => server.addAccount()))
    const responses = await Promise.all(accounts.map(attempt))
    return responses.map(({ status }) => status).sort()
  }

  it('gain a guest who accepts', async () => {
    const { beacon, invite, guest } = await setUp()
    const { body: invitation } = await invite(guest, 'referent')

    await guest.post(`/invites/${invitation.id}/accept`)

    assert.deepEqual((await beacon.seenBy(guest)).roles, ['referent'])
  })

  it('have a slot free again when a guest declines', async () => {
    const { invite, guest } = await setUp()
    const { body: invitation } = await invite(guest, 'wearer')

    await guest.post(`/invites/${invitation.id}/decline`)

    assert.equal((await invite(await server.addAccount(), 'wearer')).status, 200)
  })

  it('do not gain a guest who accepts after declining', async () => {
    const { invite, guest } = await setUp()
    const { body: invitation } = await invite(guest, 'wearer')
    await guest.post(`/invites/${invitation.id}/decline`)

    const response = await guest.post(`/invites/${invitation.id}/accept`)

    assertRefused(response, 409, 'This invitation is no longer waiting')
  })

  it('cannot lose their owner', async () => {
    const { owner, beacon } = await setUp()

    const response = await owner.delete(await membershipPath({ owner, beacon }, 'owner'))

    assertRefused(response, 409, 'An owner must transfer or unlink the beacon')
  })

  it('show their addresses to the owner alone', async () => {
    const { referent, beacon } = await addCrew(server)

    const { body } = await referent.get(`${beacon.path}/members`)

    assert.deepEqual(
      body.map(member => member.email),
      [null, null, null]
    )
  })

  it('get no fourth referent from simultaneous invitations', async () => {
    const { invite } = await setUp()

    const statuses = await race(account => invite(account, 'referent'))

    assert.deepEqual(statuses, [200, 200, 200, 409, 409, 409, 409, 409])
  })

  it('get no second wearer from simultaneous invitations', async () => {
    const { invite } = await setUp()

    const statuses = await race(account => invite(account, 'wearer'))

    assert.deepEqual(statuses, [200, 409, 409, 409, 409, 409, 409, 409])
  })

  it('get no second owner from simultaneous linking', async () => {
    const { serial, code } = await server.addBeacon()

    const statuses = await race(account => account.post('/beacons/link', { serial, code }))

    assert.deepEqual(statuses, [200, 409, 409, 409, 409, 409, 409, 409])
  })

  it('get no second owner from simultaneous transfers', async () => {
    const { owner, wearer, referent, beacon } = await addCrew(server)
    const transferTo = ({ id }) => owner.post(`${beacon.path}/transfer`, { userId: id })

    const responses = await Promise.all([transferTo(wearer), transferTo(referent)])

    assert.deepEqual(responses.map(({ status }) => status).sort(), [204, 404])
  })
})
