import assert from 'node:assert/strict'
import { it } from 'node:test'

import { assertRefused } from '../../testing/assertRefused.js'
import { addCrew } from '../../testing/crew.js'
import { describeContract } from './describeContract.js'

describeContract('an invitation', server => {
  async function setUp() {
    const { owner, beacon } = await addCrew(server)
    const invite = ({ email }, role = 'referent') =>
      owner.post(`${beacon.path}/invites`, { email, role })
    return { owner, invite, guest: await server.addAccount() }
  }

  it('finds the account whatever the case and spaces', async () => {
    const { invite, guest } = await setUp()

    const { body } = await invite({ email: ` ${guest.email.toUpperCase()} ` })

    assert.deepEqual([body.userId, body.status], [guest.id, 'invited'])
  })

  it('tells the guest who asks, and for which beacon', async () => {
    const { invite, guest } = await setUp()
    await invite(guest)

    const [invitation] = (await guest.get('/invites')).body

    assert.deepEqual(
      [invitation.ownerName, invitation.beaconName],
      ['Yann Guillou', 'Kite bracelet']
    )
  })

  it('is made once when it is sent twice', async () => {
    const { invite, guest } = await setUp()

    await invite(guest)
    await invite(guest)

    assert.equal((await guest.get('/invites')).body.length, 1)
  })

  it('is active at once for the owner', async () => {
    const { owner, invite } = await setUp()

    assert.equal((await invite(owner)).body.status, 'active')
  })

  it('is refused for an unknown address', async () => {
    const { invite } = await setUp()

    assertRefused(await invite({ email: 'nobody@example.org' }), 404, 'No account with this e-mail')
  })

  it('is refused for a fourth referent, counting those invited', async () => {
    const { invite, guest } = await setUp()
    await invite(await server.addAccount())
    await invite(await server.addAccount())

    assertRefused(await invite(guest), 409, 'Maximum 3 referents')
  })

  it('is refused for a second wearer', async () => {
    const { invite, guest } = await setUp()

    assertRefused(await invite(guest, 'wearer'), 409, 'This beacon already has a wearer')
  })
})
