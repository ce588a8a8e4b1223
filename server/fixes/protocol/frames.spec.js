import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { decodeCommand, decodeReport, encodeCommand, encodeReport } from './frames.js'
import vectors from './vectors.json' with { type: 'json' }

const beacon = { number: vectors.beaconNumber, key: Buffer.from(vectors.keyHex, 'hex') }

function asJson(value) {
  return JSON.parse(JSON.stringify(value))
}

describe('the frame codec', () => {
  const kinds = [
    { examples: vectors.reports, encode: encodeReport, decode: decodeReport },
    { examples: vectors.commands, encode: encodeCommand, decode: decodeCommand }
  ]

  for (const { examples, encode, decode } of kinds) {
    for (const { name, content, nonceHex, frameBase64 } of examples) {
      it(`encodes the vector "${name}"`, () => {
        const frame = encode(beacon, content, Buffer.from(nonceHex, 'hex'))

        assert.equal(frame.toString('base64'), frameBase64)
      })

      it(`decodes the vector "${name}"`, () => {
        const decoded = decode(beacon.key, Buffer.from(frameBase64, 'base64'))

        assert.deepEqual(asJson(decoded), content)
      })
    }
  }

  it('does not take a command for a report', () => {
    const frame = Buffer.from(vectors.commands[0].frameBase64, 'base64')

    assert.equal(decodeReport(beacon.key, frame), null)
  })

  it('refuses a report of 101 fixes', () => {
    const { content } = vectors.reports[0]
    const frame = encodeReport(beacon, { ...content, fixes: Array(101).fill(content.fixes[0]) })

    assert.equal(decodeReport(beacon.key, frame), null)
  })

  it('reads a battery over 100% as unknown and keeps the alarm', () => {
    const frame = encodeReport(beacon, { ...vectors.reports[1].content, batteryPct: 255 })

    const report = decodeReport(beacon.key, frame)

    assert.equal(report.batteryPct, null)
    assert.equal(report.alarm.type, 'manual')
  })
})
