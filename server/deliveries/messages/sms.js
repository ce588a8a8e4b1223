import anyAscii from 'any-ascii'

import { formatPlainPosition } from '../../../rules/coordinates.js'
import { sentencesOf } from './sentences.js'

const SEGMENT_LENGTH = 160

// Outside the GSM basic alphabet, one character would cut the segment to 70, or arrive as "?".
const NOT_GSM = /[^A-Za-z0-9 !"#%&'()*+,./:;<=>?@_$£àäåæèéìñòöøùüßÄÅÆÉÑÖØÜ-]/gu

/** One segment. A long name is cut, and never the position or the numbers to call. */
export function writeSms(message, now) {
  const { headline, position, stillOpen, call } = sentencesOf(message, now)
  const rest =
    message.occasion === 'closed' ? stillOpen() : `${position(formatPlainPosition)} ${call()}`
  const withName = name => toGsm(`VIGIE: ${headline(name)}. ${rest}`)

  const roomForName = SEGMENT_LENGTH - withName('').length
  return withName(toGsm(message.name).slice(0, roomForName).trim())
}

function toGsm(text) {
  return text.replace(NOT_GSM, anyAscii).replace(NOT_GSM, ' ')
}
