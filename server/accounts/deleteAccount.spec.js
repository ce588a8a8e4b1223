import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { addCrew } from '../../dev/testing/crew.js'
import { serverForSpecs } from '../../dev/testing/serverForSpecs.js'

describe('DELETE /me', async () => {
  const server = await serverForSpecs()

  it('tells an owner which beacons to transfer or unlink first', async () => {
    const { owner, beacon } = await addCrew(server)

    const { body } = await owner.delete('/me')

    assert.deepEqual(body, {
      message: 'Transfer or unlink your beacons first',
      beacons: [{ id: beacon.id, name: 'Kite bracelet' }]
    })
  })

  it('removes the memberships', async () => {
    const { owner, referent, beacon } = await addCrew(server)

    await referent.delete('/me')

    const { body } = await owner.get(`${beacon.path}/members`)
    assert.deepEqual(
      body.map(member => member.role),
      ['owner', 'wearer']
    )
  })

  it('ends the session', async () => {
    const account = await server.addAccount()

    await account.delete('/me')

    assert.equal((await account.get('/me')).status, 401)
  })

  it('leaves an alert that the person closed readable, without their name', async () => {
    const { wearer, referent, beacon } = await addCrew(server)
    const alert = await beacon.press()
    await referent.post(`/alerts/${alert.id}/rescue-handoff`, { handoffAt: alert.startedAt })
    await referent.post(`/alerts/${alert.id}/close`, { reason: 'rescued' })

    await referent.delete('/me')

    const { body } = await wearer.get(`/alerts/${alert.id}`)
    assert.equal(body.closeReason, 'rescued')
    assert.doesNotMatch(JSON.stringify(body), /Claire/)
  })
})
