import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  validatePhoneNumberLength
} from 'libphonenumber-js/max'

import { Refusal } from '../Refusal.js'

// France and its overseas departments dial one another in the same ten digits, yet each has its own country code.
const FRENCH_PLAN = ['FR', 'RE', 'YT', 'GP', 'MQ', 'GF']
const TAKES_SMS = ['MOBILE', 'FIXED_LINE_OR_MOBILE']

const PROBLEMS = {
  NOT_A_NUMBER: 'Enter a mobile number',
  INVALID_COUNTRY: 'This country code does not exist',
  TOO_SHORT: 'This number is too short',
  TOO_LONG: 'This number is too long'
}

/** A mobile number as people type it, in E.164. Without a country code, it is taken to be from `country`. */
export function toE164(text, country) {
  const home = isSupportedCountry(country) ? country : 'FR'
  const candidates = FRENCH_PLAN.includes(home) ? FRENCH_PLAN : [home]
  const number = candidates
    .map(candidate => parsePhoneNumberFromString(text, candidate))
    .find(parsed => parsed?.isValid())

  if (!number) {
    const problem = PROBLEMS[validatePhoneNumberLength(text, home)]
    refuse(problem ?? 'This number does not exist. Check it, or start with + and the country code')
  }
  if (!TAKES_SMS.includes(number.getType())) {
    refuse('This is not a mobile number, so it cannot get SMS')
  }
  return number.number
}

function refuse(message) {
  throw new Refusal(400, message, { field: 'phoneE164' })
}
