import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { toE164 } from './mobileNumber.js'

describe('a mobile number typed in France', () => {
  const accepted = {
    '06 12 34 56 78': '+33612345678',
    '06.12.34.56.78': '+33612345678',
    '+33 (0)6 12 34 56 78': '+33612345678',
    '0033 6 12 34 56 78': '+33612345678',
    '0692 12 34 56': '+262692123456',
    '0690 12 34 56': '+590690123456',
    '0696 20 12 34': '+596696201234',
    '+44 7400 123456': '+447400123456'
  }

  for (const [typed, e164] of Object.entries(accepted)) {
    it(`turns ${typed} into ${e164}`, () => {
      assert.equal(toE164(typed, 'FR'), e164)
    })
  }

  const refused = {
    '06 12 34': 'This number is too short',
    '06 12 34 56 78 90': 'This number is too long',
    '02 97 12 34 56': 'This is not a mobile number, so it cannot get SMS',
    '+999 12 34 56': 'This country code does not exist',
    'call me': 'Enter a mobile number'
  }

  for (const [typed, message] of Object.entries(refused)) {
    it(`answers ${typed} with "${message}"`, () => {
      assert.throws(() => toE164(typed, 'FR'), { message })
    })
  }
})

describe('a mobile number typed in the Netherlands', () => {
  it('is Dutch, although the same digits are a French number too', () => {
    assert.equal(toE164('06 12345678', 'NL'), '+31612345678')
  })
})
