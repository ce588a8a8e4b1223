import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { at, fixAt, northOfCentre, ZONE_OF_500_M } from '../../dev/testing/examples.js'
import { everyChannelTo, watchInboxes } from '../../dev/testing/inboxes.js'
import { serverForSpecs } from '../../dev/testing/serverForSpecs.js'
import { MINUTE_MS } from '../../rules/time.js'

const TO_CLAIRE = everyChannelTo('Claire')

describe('after the first messages, a referent', async () => {
  const server = await serverForSpecs()
  const { addPair, expectMessages } = watchInboxes(server)

  async function pairInAlert(fixes = [fixAt('11:58')]) {
    const pair = await addPair()
    const alert = await pair.beacon.press({ fixes })
    await expectMessages(...TO_CLAIRE)
    return { ...pair, alertPath: `/alerts/${alert.id}` }
  }

  it('is reminded after 2 and 5 minutes, and no more', async () => {
    await pairInAlert()
    const remindersByMinute = [[], TO_CLAIRE, [], [], TO_CLAIRE, [], []]

    for (const reminders of remindersByMinute) {
      await server.skipAhead(MINUTE_MS)
      await expectMessages(...reminders)
    }
  })

  it('is not reminded once the alert is acknowledged', async () => {
    const { claire, alertPath } = await pairInAlert()
    await claire.post(`${alertPath}/ack`)

    await server.skipAhead(5 * MINUTE_MS)

    await expectMessages()
  })

  for (const [lack, fixes] of Object.entries({
    'no position': [],
    'a stale position': [fixAt('10:00')]
  })) {
    it(`is told once of the first fix of an alert that opened with ${lack}`, async () => {
      const { beacon } = await pairInAlert(fixes)

      await beacon.report({ fixes: [fixAt('12:00')] })
      const [text] = await expectMessages(...TO_CLAIRE)
      await beacon.report({ fixes: [fixAt('12:01')] })

      assert.match(text.text, /New position.*Position at 13:00: 47 31\.284N/)
    })
  }

  it('is also told of the first fresh fix when a backlog began with a stale one', async () => {
    const { beacon } = await pairInAlert([])
    await beacon.report({ fixes: [fixAt('10:00')] })
    await expectMessages(...TO_CLAIRE)
    await beacon.report({ fixes: [fixAt('11:00')] })

    await beacon.report({ fixes: [fixAt('12:00')] })

    const [text] = await expectMessages(...TO_CLAIRE)
    assert.match(text.text, /Position at 13:00/)
  })

  it('is not told of each fix otherwise', async () => {
    const { beacon } = await pairInAlert()

    await beacon.report({ fixes: [fixAt('12:00')] })

    await expectMessages()
  })

  it('is not told of a second press within 10 minutes', async () => {
    const { beacon } = await pairInAlert()
    server.clock.set(at('12:09'))

    await beacon.press()

    await expectMessages()
  })

  it('is told of a press during a forgotten alert', async () => {
    const { beacon } = await pairInAlert()
    server.clock.set(at('12:11'))

    await beacon.press()

    const [text] = await expectMessages(...TO_CLAIRE)
    assert.match(text.text, /Léa pressed the bracelet at 13:11/)
  })

  it('is told the time of a press that came late', async () => {
    const { beacon } = await pairInAlert()
    server.clock.set(at('15:00'))

    await beacon.press({ alarm: { type: 'manual', number: 9, at: at('12:30') } })

    const [text] = await expectMessages(...TO_CLAIRE)
    assert.match(text.text, /Léa pressed the bracelet at 13:30/)
  })

  async function pairUnawareOfZoneAlert({ email }) {
    const { beacon, claire, lea } = await addPair(ZONE_OF_500_M)
    await claire.put(`${beacon.path}/channel-prefs`, [
      { alertType: 'zone', email, sms: false, push: false }
    ])
    await beacon.report({ fixes: [fixAt('11:58', northOfCentre(800))] })
    await expectMessages()
    return { beacon, lea }
  }

  it('is told of a press during a zone alert that they muted', async () => {
    const { beacon } = await pairUnawareOfZoneAlert({ email: false })

    await beacon.press()

    await expectMessages(...TO_CLAIRE)
  })

  it('is told of a press while the only message of a zone alert is stuck', async () => {
    server.outside.mail.mode = 'fail'
    const { beacon } = await pairUnawareOfZoneAlert({ email: true })
    server.clock.set(at('12:03'))

    await beacon.press()

    await expectMessages('sms to Claire', 'push to Claire')
  })

  it('is told of the closing of a muted alert after being told of a press during it', async () => {
    const { beacon, lea } = await pairUnawareOfZoneAlert({ email: false })
    await beacon.press()
    const [, , push] = await expectMessages(...TO_CLAIRE)

    await lea.post(`/alerts/${push.alertId}/close`, { reason: 'rescued' })

    await expectMessages(...TO_CLAIRE)
  })

  it('is told when the alert closes, and why', async () => {
    const { lea, alertPath } = await pairInAlert()

    await lea.post(`${alertPath}/close`, { reason: 'falseAlarm' })

    const [text] = await expectMessages(...TO_CLAIRE)
    assert.equal(
      text.text,
      'VIGIE: Léa: manual alert closed at 13:00 (false alarm). No other alert is open.'
    )
  })

  it('is told at the closing which alert is still open', async () => {
    const { beacon, lea, alertPath } = await pairInAlert()
    await beacon.lieStill()
    await expectMessages(...TO_CLAIRE)

    await lea.post(`${alertPath}/close`, { reason: 'other' })

    const [text] = await expectMessages(...TO_CLAIRE)
    assert.match(text.text, /Alert still open: immobility\.$/)
  })
})
