import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { NOON } from '../dev/testing/examples.js'
import { plausibleTime } from './beaconTime.js'

function isPlausibleAtNoon(time) {
  return plausibleTime({ time: new Date(time), now: NOON }) !== null
}

describe('a time from a beacon', () => {
  it('may be up to 2 minutes ahead', () => {
    assert.equal(isPlausibleAtNoon('2027-01-07T12:02:00Z'), true)
    assert.equal(isPlausibleAtNoon('2027-01-07T12:02:01Z'), false)
  })

  it('may be up to 30 days old', () => {
    assert.equal(isPlausibleAtNoon('2026-12-08T12:00:00Z'), true)
    assert.equal(isPlausibleAtNoon('2026-12-08T11:59:59Z'), false)
  })
})
