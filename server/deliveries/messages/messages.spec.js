import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import fc from 'fast-check'

import { at, fixAt, NOON } from '../../../dev/testing/examples.js'
import { ALERT_TYPES } from '../../../rules/alerts.js'
import { LANGUAGES } from '../../../rules/languages.js'
import { writeMail } from './mail.js'
import { writeSms } from './sms.js'

const GSM_BASIC = /^[@£$¥èéùìòÇØøÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&'()*+,\-./0-9:;<=>?¡A-ZÄÖÑÜ§¿a-zäöñüà]*$/
const YESTERDAY = new Date('2027-01-06T13:26Z')

function messageWith(details) {
  return {
    ...fixAt('11:58'),
    occasion: 'opened',
    type: 'manual',
    name: 'Léa Martin',
    startedAt: NOON,
    queuedAt: NOON,
    intervalMin: 10,
    language: 'en',
    timeZone: 'Europe/Paris',
    ...details
  }
}

const smsWith = details => writeSms(messageWith(details), NOON)

describe('an alert SMS', () => {
  it('is in the language and time zone of the referent', () => {
    assert.equal(
      smsWith({ language: 'fr', timeZone: 'Indian/Reunion' }),
      'VIGIE: Léa Martin : alerte manuelle à 16:00. Position à 15:58 : 47 31.284N 003 02.917W. Appelez le 196 ou 112.'
    )
  })

  it('marks a stale position', () => {
    assert.match(smsWith({ fixAt: at('11:00') }), /OLD position, 12:00: 47/)
  })

  it('dates a position of another day', () => {
    assert.match(smsWith({ fixAt: YESTERDAY }), /14:26 on 06\/01/)
  })

  it('spells a name in the GSM alphabet', () => {
    assert.match(smsWith({ name: 'Loïc François' }), /Loic Francois/)
  })

  it('cuts a name of 80 characters, and nothing else', () => {
    const text = smsWith({ name: 'N'.repeat(80) })

    assert.equal(text.length, 160)
    assert.match(text, /47 31\.284N 003 02\.917W\. Call 196 or 112\.$/)
  })

  it('is one GSM segment with a first name, the position and the numbers, whatever it says', () => {
    const anyDetails = fc.record({
      name: fc
        .string({ unit: 'grapheme', maxLength: 70, size: 'max' })
        .map(rest => `Alexandra ${rest}`),
      occasion: fc.constantFrom('opened', 'unacknowledged', 'press', 'firstFix'),
      type: fc.constantFrom(...ALERT_TYPES),
      language: fc.constantFrom(...LANGUAGES)
    })

    const property = fc.property(anyDetails, details => {
      const text = smsWith({
        ...details,
        startedAt: YESTERDAY,
        queuedAt: YESTERDAY,
        fixAt: YESTERDAY
      })

      assert.ok(text.length <= 160)
      assert.match(text, GSM_BASIC)
      assert.match(text, /Alexandra.*47 31\.284N 003 02\.917W.*196.*112/)
    })
    fc.assert(property, { seed: 160, numRuns: 300 })
  })
})

describe('an alert mail', () => {
  it('keeps what users typed as text in its HTML', () => {
    const { html } = writeMail(messageWith({ name: 'A&B <c>', gearNote: '<img src=x>' }), NOON)

    assert.match(html, /A&amp;B &lt;c&gt;/)
    assert.match(html, /&lt;img src=x&gt;/)
  })

  it('keeps a name that looks like a placeholder as text', () => {
    const { subject } = writeMail(messageWith({ name: '{{time}} $t(call) $&' }), NOON)

    assert.equal(subject, '[Vigie] {{time}} $t(call) $&: manual alert at 13:00')
  })
})
