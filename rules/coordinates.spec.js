import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { formatPosition } from './coordinates.js'

describe('formatPosition', () => {
  it('gives degrees and decimal minutes', () => {
    const lines = formatPosition({ lat: -21.0961, lon: 55.2301 })

    assert.deepEqual(lines, ['21° 05.766′ S', '055° 13.806′ E'])
  })

  it('carries rounded minutes into the degrees', () => {
    const [latitude] = formatPosition({ lat: 47.999999, lon: 0 })

    assert.equal(latitude, '48° 00.000′ N')
  })

  it('keeps the hemisphere within the first degree', () => {
    const [, longitude] = formatPosition({ lat: 0, lon: -0.3131 })

    assert.equal(longitude, '000° 18.786′ W')
  })
})
