import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { membershipPath } from '../../dev/testing/crew.js'
import { fixAt, NOON } from '../../dev/testing/examples.js'
import { everyChannelTo, watchInboxes } from '../../dev/testing/inboxes.js'
import { serverForSpecs } from '../../dev/testing/serverForSpecs.js'
import { waitUntil } from '../../dev/testing/waitUntil.js'
import { SECOND_MS } from '../../rules/time.js'

describe('the first messages of an alert', async () => {
  const server = await serverForSpecs()
  const { addPerson, addPair, expectMessages } = watchInboxes(server)
  const { mail, sms, rescueCentre } = server.outside

  async function statusesOf(alert, account) {
    const { body } = await account.get(`/alerts/${alert.id}`)
    return Object.fromEntries(body.deliveries.map(({ channel, status }) => [channel, status]))
  }

  async function pressWhileSmsFails() {
    const pair = await addPair()
    sms.mode = 'fail'
    const alert = await pair.beacon.press({ fixes: [fixAt('11:58')] })
    await expectMessages('email to Claire', 'push to Claire')
    sms.mode = 'ok'
    return { ...pair, alert }
  }

  it('are exactly nine for three referents, one of them also the owner', async () => {
    const referents = [await addPerson('Claire'), await addPerson('Tom'), await addPerson('Yann')]
    const beacon = await server.addBeacon({
      owner: referents[0],
      wearer: await addPerson('Léa'),
      referents
    })

    await beacon.press({ fixes: [fixAt('11:58')] })

    await expectMessages(...everyChannelTo('Claire', 'Tom', 'Yann'))
  })

  it('are enough to act on without the app', async () => {
    const { beacon } = await addPair()

    await beacon.press({ fixes: [fixAt('11:58')] })

    const [text, email] = await expectMessages(...everyChannelTo('Claire'))
    assert.equal(
      text.text,
      'VIGIE: Léa: manual alert at 13:00. Position at 12:58: 47 31.284N 003 02.917W. Call 196 or 112.'
    )
    assert.match(
      email.text,
      /Position at 12:58: 47° 31\.284′ N 003° 02\.917′ W\.\s+Call 196 or 112\./
    )
  })

  it('reach the SMS gateway with the + of the number', async () => {
    const { beacon } = await addPair()

    await beacon.press()

    const [text] = await expectMessages(...everyChannelTo('Claire'))
    assert.match(text.to, /^\+336/)
  })

  it('go on every channel when there is no position', async () => {
    const { beacon } = await addPair()

    await beacon.press({ fixes: [] })

    const [text] = await expectMessages(...everyChannelTo('Claire'))
    assert.match(text.text, /Position unknown\. Call 196 or 112\.$/)
  })

  it('acceptance check 12: leave out the SMS that a referent turned off for immobility', async () => {
    const { beacon, claire } = await addPair()
    await claire.put(`${beacon.path}/channel-prefs`, [
      { alertType: 'immobility', email: true, sms: false, push: true }
    ])

    await beacon.lieStill()

    await expectMessages('email to Claire', 'push to Claire')
  })

  it('do not go to someone who is only invited', async () => {
    const { beacon, lea } = await addPair()
    const { email } = await addPerson('Tom')
    await lea.post(`${beacon.path}/invites`, { email, role: 'referent' })

    await beacon.press()

    await expectMessages(...everyChannelTo('Claire'))
  })

  it('show as sent when a gateway accepts, and as delivered only when a phone confirms', async () => {
    const { beacon, lea } = await addPair()

    const alert = await beacon.press()

    await expectMessages(...everyChannelTo('Claire'))
    assert.deepEqual(await statusesOf(alert, lea), {
      email: 'sent',
      sms: 'sent',
      push: 'delivered'
    })
  })

  it('show as failed, and are not retried, when refused for good', async () => {
    const { beacon, lea } = await addPair()
    sms.mode = 'refuse'
    mail.mode = 'refuse'

    const alert = await beacon.press()
    await expectMessages('push to Claire')
    await server.skipAhead(5 * SECOND_MS)

    assert.deepEqual(await statusesOf(alert, lea), {
      email: 'failed',
      sms: 'failed',
      push: 'delivered'
    })
    assert.equal(sms.attempts.length, 1)
  })

  it('are retried after 5 s, with the newest position', async () => {
    const { beacon } = await pressWhileSmsFails()
    await beacon.report({ fixes: [fixAt('12:00', { lat: 47.6 })] })

    await server.skipAhead(5 * SECOND_MS)

    const [text] = await expectMessages('sms to Claire')
    assert.match(text.text, /47 36\.000N/)
  })

  it('are not retried for a referent who was removed', async () => {
    const { beacon, lea } = await pressWhileSmsFails()
    await lea.delete(await membershipPath({ owner: lea, beacon }, 'referent'))

    await server.skipAhead(5 * SECOND_MS)

    await expectMessages()
  })

  it('are not retried once the alert has closed', async () => {
    const { alert, lea } = await pressWhileSmsFails()
    await lea.post(`/alerts/${alert.id}/close`, { reason: 'falseAlarm' })

    await server.skipAhead(5 * SECOND_MS)

    const [text] = await expectMessages(...everyChannelTo('Claire'))
    assert.match(text.text, /closed/)
  })

  it('leave no number, address or position in the log when they fail', async () => {
    await pressWhileSmsFails()

    assert.match(server.logLines.join(), /The SMS gateway answered 503/)
    assert.doesNotMatch(server.logLines.join(), /3363998|@example\.org|31\.284|47\.52|password/)
  })

  it('are not held up, nor is the rescue centre, by an SMS gateway that hangs', async () => {
    const { beacon, claire } = await addPair()
    sms.mode = 'hang'

    const alert = await beacon.press()
    await claire.post(`/alerts/${alert.id}/rescue-handoff`, { handoffAt: NOON })

    await waitUntil(() =>
      [sms.attempts, mail.received, claire.phone.loud, rescueCentre.received].every(
        list => list.length > 0
      )
    )
    assert.doesNotMatch(server.logLines.join(), /TimeoutError/)
    sms.reset()
    await expectMessages('email to Claire', 'push to Claire')
  })
})
