import assert from 'node:assert/strict'
import { it } from 'node:test'

import { assertRefused } from '../../testing/assertRefused.js'
import { addCrew } from '../../testing/crew.js'
import { fixAt } from '../../testing/examples.js'
import { describeContract } from './describeContract.js'

const HIDDEN = 'The wearer shares position only during alerts'
const TWO_DAYS_AGO = { ...fixAt('12:00'), fixAt: new Date('2027-01-05T12:00Z') }

describeContract('who sees the position', server => {
  async function crewAtSea(shareMode) {
    const crew = await addCrew(server, { shareMode })
    await crew.beacon.report({ fixes: [fixAt('11:55', { lat: 47.52 })] })
    return crew
  }

  for (const role of ['owner', 'wearer']) {
    it(`shows it to the ${role} whatever the sharing choice`, async () => {
      const crew = await crewAtSea('alertOnly')

      const { lastFix } = await crew.beacon.seenBy(crew[role])

      assert.equal(lastFix.lat, 47.52)
    })
  }

  it('shows the track to a referent when it is always shared', async () => {
    const { beacon, referent } = await crewAtSea('always')

    const { body } = await referent.get(`${beacon.path}/fixes`)

    assert.equal(body[0].lat, 47.52)
  })

  it('refuses the track to a referent outside alerts', async () => {
    const { beacon, referent } = await crewAtSea('alertOnly')

    assertRefused(await referent.get(`${beacon.path}/fixes`), 403, HIDDEN)
  })

  it('tells that referent when the last fix was, but not where', async () => {
    const { beacon, referent } = await crewAtSea('alertOnly')

    const seen = await beacon.seenBy(referent)

    assert.equal(seen.lastFixAt, '2027-01-07T11:55:00.000Z')
    assert.doesNotMatch(JSON.stringify(seen), /"lat"/)
  })

  it('shows that referent the 24 hours before an open alert, and no more', async () => {
    const { beacon, referent } = await crewAtSea('alertOnly')
    await beacon.press({ fixes: [TWO_DAYS_AGO] })

    const { body } = await referent.get(`${beacon.path}/fixes?since=2027-01-01T00:00:00Z`)

    assert.deepEqual(
      body.map(fix => fix.fixAt),
      ['2027-01-07T11:55:00.000Z']
    )
  })

  it('shows the last fix during an alert however old it is', async () => {
    const { beacon, referent } = await addCrew(server, { shareMode: 'alertOnly' })
    const alert = await beacon.press({ fixes: [TWO_DAYS_AGO] })

    const { body } = await referent.get(`/alerts/${alert.id}`)

    assert.equal(body.lastFixes[0].fixAt, '2027-01-05T12:00:00.000Z')
  })

  it('keeps it visible once the alert is acknowledged', async () => {
    const { beacon, referent } = await crewAtSea('alertOnly')
    const alert = await beacon.press()

    const { body } = await referent.post(`/alerts/${alert.id}/ack`)

    assert.equal(body.beacon.lastFix.lat, 47.52)
  })

  it('hides it again once the alert is closed', async () => {
    const { beacon, referent } = await crewAtSea('alertOnly')
    const alert = await beacon.press()

    const { body } = await referent.post(`/alerts/${alert.id}/close`, { reason: 'rescued' })

    assert.equal(body.state, 'closed')
    assert.doesNotMatch(JSON.stringify(body), /"lat"/)
  })

  it('gives the start fix of a past alert to the wearer, and not to that referent', async () => {
    const { beacon, wearer, referent } = await crewAtSea('alertOnly')
    const alert = await beacon.press()
    await referent.post(`/alerts/${alert.id}/close`, { reason: 'rescued' })

    const [forWearer] = (await wearer.get(`${beacon.path}/alerts`)).body
    const [forReferent] = (await referent.get(`${beacon.path}/alerts`)).body

    assert.equal(forWearer.startFix.lat, 47.52)
    assert.equal(forReferent.startFix, null)
  })

  it('tells a stranger that the beacon does not exist', async () => {
    const { beacon } = await crewAtSea('always')
    const stranger = await server.addAccount()

    assertRefused(await stranger.get(`${beacon.path}/fixes`), 404, 'Beacon not found')
  })

  it('tells a stranger that the alert does not exist', async () => {
    const { beacon } = await crewAtSea('always')
    const stranger = await server.addAccount()
    const alert = await beacon.press()

    assertRefused(await stranger.get(`/alerts/${alert.id}`), 404, 'Alert not found')
  })
})
