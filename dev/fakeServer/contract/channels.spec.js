import assert from 'node:assert/strict'
import { it } from 'node:test'

import { assertRefused } from '../../testing/assertRefused.js'
import { addCrew } from '../../testing/crew.js'
import { describeContract } from './describeContract.js'

describeContract('notification channels', server => {
  it('are on, but for those that were turned off', async () => {
    const { beacon, referent } = await addCrew(server)
    await referent.put(`${beacon.path}/channel-prefs`, [{ alertType: 'zone', sms: false }])
    await referent.put(`${beacon.path}/channel-prefs`, [{ alertType: 'manual', email: false }])

    const { body } = await referent.get(`${beacon.path}/channel-prefs`)

    assert.deepEqual(body, [
      { alertType: 'manual', email: false, sms: true, push: true },
      { alertType: 'zone', email: true, sms: false, push: true },
      { alertType: 'immobility', email: true, sms: true, push: true }
    ])
  })

  it('are refused for an unknown alert type', async () => {
    const { beacon, referent } = await addCrew(server)

    const response = await referent.put(`${beacon.path}/channel-prefs`, [{ alertType: 'storm' }])

    assertRefused(response, 400, 'Invalid alertType')
  })

  it('leave a referent who muted manual alerts out of those who will be alerted', async () => {
    const { beacon, referent, wearer } = await addCrew(server)

    await referent.put(`${beacon.path}/channel-prefs`, [
      { alertType: 'manual', email: false, sms: false, push: false }
    ])

    assert.equal((await beacon.seenBy(wearer)).alertedReferentCount, 0)
  })

  it('leave the wearer out of those who will be alerted', async () => {
    const wearer = await server.addAccount()
    const referents = [wearer, await server.addAccount()]
    const beacon = await server.addBeacon({ owner: wearer, wearer, referents })

    assert.equal((await beacon.seenBy(wearer)).alertedReferentCount, 1)
  })

  it('take a push token only from a known platform', async () => {
    const account = await server.addAccount()

    assertRefused(
      await account.put('/me/push-token', { token: 'a', platform: 'tv' }),
      400,
      'Invalid platform'
    )
  })
})
