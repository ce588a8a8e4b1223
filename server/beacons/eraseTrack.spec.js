import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { assertRefused } from '../../dev/testing/assertRefused.js'
import { addCrew, membershipPath } from '../../dev/testing/crew.js'
import { at, fixAt } from '../../dev/testing/examples.js'
import { serverForSpecs } from '../../dev/testing/serverForSpecs.js'

async function unlinkAndLinkAgain({ owner, beacon }) {
  const response = await owner.delete(beacon.path)
  await owner.post('/beacons/link', { serial: beacon.serial, code: beacon.code })
  return response
}

const PARTINGS = {
  'the wearer leaves': async crew => crew.wearer.delete(await membershipPath(crew, 'wearer')),
  'the wearer is removed': async crew => crew.owner.delete(await membershipPath(crew, 'wearer')),
  'the wearer deletes their account': crew => crew.wearer.delete('/me'),
  'the beacon is unlinked': unlinkAndLinkAgain
}

describe('a track', async () => {
  const server = await serverForSpecs()

  for (const [parting, part] of Object.entries(PARTINGS)) {
    it(`is erased with its alerts when ${parting}`, async () => {
      const crew = await addCrew(server)
      const { owner, beacon } = crew
      const alert = await beacon.press({ fixes: [fixAt('11:55')] })
      await owner.post(`/alerts/${alert.id}/close`, { reason: 'other' })

      await part(crew)

      assert.deepEqual((await owner.get(`${beacon.path}/fixes`)).body, [])
      assert.equal((await owner.get(`/alerts/${alert.id}`)).status, 404)
    })

    it(`is no longer shared when ${parting}`, async () => {
      const crew = await addCrew(server, { shareMode: 'always' })

      await part(crew)

      assert.equal((await crew.beacon.seenBy(crew.owner)).settings.shareMode, 'alertOnly')
    })

    it(`forbids, during an open alert, that ${parting}`, async () => {
      const crew = await addCrew(server)
      await crew.beacon.press()

      assertRefused(await part(crew), 409, 'Close the open alert first')
    })
  }

  it('takes no late fix or alarm from before its erasure', async () => {
    const { owner, wearer, beacon } = await addCrew(server)
    await wearer.delete('/me')

    await beacon.report({
      fixes: [fixAt('11:57')],
      alarm: { type: 'manual', number: 1, at: at('11:57') }
    })

    const { lastFix, openAlerts } = await beacon.seenBy(owner)
    assert.deepEqual({ lastFix, openAlerts }, { lastFix: null, openAlerts: [] })
  })

  it('takes an alarm dated within 2 minutes of its erasure', async () => {
    const { wearer, beacon } = await addCrew(server)
    await wearer.delete('/me')

    const alert = await beacon.press({ alarm: { type: 'manual', number: 1, at: at('11:58') } })

    assert.equal(alert.state, 'active')
  })

  it('stays when an invitation to wear the beacon is cancelled', async () => {
    const owner = await server.addAccount()
    const { email } = await server.addAccount()
    const beacon = await server.addBeacon({ owner })
    await beacon.report({ fixes: [fixAt('11:55')] })
    await owner.post(`${beacon.path}/invites`, { email, role: 'wearer' })

    await owner.delete(await membershipPath({ owner, beacon }, 'wearer'))

    assert.equal((await owner.get(`${beacon.path}/fixes`)).body.length, 1)
  })
})
