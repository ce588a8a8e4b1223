import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { distanceM } from './geo.js'

describe('distanceM', () => {
  it('measures a minute of latitude as about a nautical mile', () => {
    const distance = distanceM({ lat: 47, lon: -3 }, { lat: 47 + 1 / 60, lon: -3 })

    assert.equal(Math.round(distance), 1853)
  })

  it('takes the short way across the 180th meridian', () => {
    const distance = distanceM({ lat: 0, lon: 179.999 }, { lat: 0, lon: -179.999 })

    assert.equal(Math.round(distance), 222)
  })
})
