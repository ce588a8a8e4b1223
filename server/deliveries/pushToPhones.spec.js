import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { addCrew } from '../../dev/testing/crew.js'
import { fixAt } from '../../dev/testing/examples.js'
import { connectPhone } from '../../dev/testing/pushClient.js'
import { serverForSpecs } from '../../dev/testing/serverForSpecs.js'
import { waitUntil } from '../../dev/testing/waitUntil.js'
import { startServer } from '../startServer.js'

async function nth(position, list) {
  await waitUntil(() => list.length >= position)
  return list[position - 1]
}

describe('the push socket', async () => {
  const server = await serverForSpecs()

  async function pushStatus(alert, account) {
    const { body } = await account.get(`/alerts/${alert.id}`)
    return body.deliveries.find(({ channel }) => channel === 'push').status
  }

  it('brings an alert that another server process opened, without its position', async test => {
    const second = await startServer(server.context)
    test.after(second.stop)
    const { beacon, referent } = await addCrew(server)
    const phone = await connectPhone(second.url, referent)

    const alert = await beacon.press({ fixes: [fixAt('11:58')] })

    const { alertId, type, beaconId, event, title, body } = await nth(1, phone.loud)
    assert.deepEqual([alertId, type, beaconId, event], [alert.id, 'manual', beacon.id, 'opened'])
    assert.doesNotMatch(`${title} ${body}`, /47/)
  })

  it('gives a phone that connects during an open alert what it missed', async () => {
    const { beacon, referent } = await addCrew(server)
    const alert = await beacon.press()

    const phone = await connectPhone(server.url, referent)

    assert.equal((await nth(1, phone.loud)).alertId, alert.id)
  })

  it('gives a phone that connects after the closing only the closing notice', async () => {
    const { beacon, wearer, referent } = await addCrew(server)
    const alert = await beacon.press()
    await wearer.post(`/alerts/${alert.id}/close`, { reason: 'falseAlarm' })

    const phone = await connectPhone(server.url, referent)

    assert.equal((await nth(1, phone.loud)).event, 'closed')
  })

  it('repeats a push, which stays "sending", until the phone confirms it', async () => {
    const { beacon, referent } = await addCrew(server)
    const phone = await connectPhone(server.url, referent, { confirms: false })

    const alert = await beacon.press()

    assert.equal((await nth(2, phone.loud)).deliveryId, phone.loud[0].deliveryId)
    assert.equal(await pushStatus(alert, referent), 'sending')
  })

  it('tells the other members silently of an acknowledgement', async () => {
    const { beacon, wearer, referent } = await addCrew(server)
    const phone = await connectPhone(server.url, wearer)
    const alert = await beacon.press()
    await nth(1, phone.silent)

    await referent.post(`/alerts/${alert.id}/ack`)

    assert.deepEqual(await nth(2, phone.silent), {
      alertId: alert.id,
      type: 'manual',
      beaconId: beacon.id,
      event: 'updated'
    })
  })

  it('answers a heartbeat', async () => {
    const phone = await connectPhone(server.url, await server.addAccount())

    phone.send({ ping: true })

    await waitUntil(() => phone.pongs > 0)
    assert.equal(phone.pongs, 1)
  })

  it('closes for an unknown token', async () => {
    const phone = await connectPhone(server.url, { token: 'made-up' })

    assert.equal(phone.closeCode, 4401)
  })

  it('closes at sign-out', async () => {
    const account = await server.addAccount()
    const phone = await connectPhone(server.url, account)

    await account.post('/auth/sign-out')

    await waitUntil(() => phone.closeCode)
    assert.equal(phone.closeCode, 4401)
  })

  for (const [platform, count] of Object.entries({ android: 1, ios: 0 })) {
    it(`counts ${count} referent as alerted by push alone on ${platform}`, async () => {
      const { beacon, referent } = await addCrew(server)
      await referent.put(`${beacon.path}/channel-prefs`, [
        { alertType: 'manual', email: false, sms: false }
      ])

      await referent.put('/me/push-token', { token: 'abc', platform })

      assert.equal((await beacon.seenBy(referent)).alertedReferentCount, count)
    })
  }
})
