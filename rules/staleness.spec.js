import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { at } from '../dev/testing/examples.js'
import { hasStalePosition, isStale } from './staleness.js'

describe('staleness', () => {
  it('has not begun at exactly twice the interval', () => {
    assert.equal(isStale({ fixAt: at('11:20'), intervalMin: 20, now: at('12:00') }), false)
  })

  it('begins a second later', () => {
    assert.equal(isStale({ fixAt: at('11:20'), intervalMin: 20, now: at('12:00:01') }), true)
  })

  it('does not apply to a beacon that has sent no fix', () => {
    assert.equal(hasStalePosition({ lastFixAt: null, reportedIntervalMin: 10 }, at('12:00')), false)
  })
})
