import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import fc from 'fast-check'

import { seal } from '../../beacons/sealing.js'
import { claimedBeaconNumber, decodeReport } from './frames.js'
import vectors from './vectors.json' with { type: 'json' }

const key = Buffer.from(vectors.keyHex, 'hex')
const frames = vectors.reports.map(vector => Buffer.from(vector.frameBase64, 'base64'))
const header = frames[0].subarray(0, 6)

const anyFrame = fc.constantFrom(...frames)
const anyBytes = fc.uint8Array({ maxLength: 200, size: 'max' }).map(bytes => Buffer.from(bytes))

function holds(...arbitrariesAndCheck) {
  fc.assert(fc.property(...arbitrariesAndCheck), { seed: 112, numRuns: 2000 })
}

describe('the decoder', () => {
  it('refuses any bytes without crashing', () => {
    holds(anyBytes, bytes => {
      assert.doesNotThrow(() => claimedBeaconNumber(bytes))
      assert.equal(decodeReport(key, bytes), null)
      assert.equal(decodeReport(key, Buffer.concat([header, bytes])), null)
    })
  })

  it('does not crash on any payload under the right key', () => {
    holds(anyBytes, content => {
      assert.doesNotThrow(() => decodeReport(key, seal({ key, header, content })))
    })
  })

  it('refuses a frame with any byte altered', () => {
    holds(anyFrame, fc.nat(), fc.integer({ min: 1, max: 255 }), (frame, position, flippedBits) => {
      const altered = Buffer.from(frame)
      altered[position % frame.length] ^= flippedBits

      assert.equal(decodeReport(key, altered), null)
    })
  })

  it('refuses a frame that is cut short', () => {
    holds(anyFrame, fc.nat(), (frame, length) => {
      assert.equal(decodeReport(key, frame.subarray(0, length % frame.length)), null)
    })
  })
})
