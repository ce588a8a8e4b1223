import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { readFactoryFile } from './factoryFile.js'

const HEADER = 'serial,code,key,simNumber,firmware'
const ROW = `VG-104217,7KQ4-M2XP-9HTD,${'a1'.repeat(32)},+33700000001,1.4.2`
const CLEAN = `${HEADER}\n${ROW}\n`

function read(content) {
  const beacons = readFactoryFile(Buffer.from(content))
  return beacons.map(({ serial, code, key, simNumber, firmware }) => [
    serial,
    code,
    key.toString('hex'),
    simNumber,
    firmware
  ])
}

describe('the factory file', () => {
  const sameAsClean = {
    'no change': CLEAN,
    'a byte-order mark': `\uFEFF${CLEAN}`,
    'UTF-16 and tabs': Buffer.from(`\uFEFF${CLEAN.replaceAll(',', '\t')}`, 'utf16le'),
    semicolons: CLEAN.replaceAll(',', ';'),
    CRLF: CLEAN.replaceAll('\n', '\r\n'),
    'another case in the header': `Serial,CODE,Key,SIM number,Firmware\n${ROW}`,
    'empty rows': `\n${HEADER}\n,,,,\n\n${ROW}\n,,,,\n`,
    'a title above the header': `Batch 12; "January"\n\n${CLEAN}`,
    'spaces around the cells': CLEAN.replaceAll(',', ' , '),
    'a column of notes': `notes,${HEADER}\n"fine, tested",${ROW}`
  }

  for (const [variation, content] of Object.entries(sameAsClean)) {
    it(`is read with ${variation}`, () => {
      assert.deepEqual(read(content), [
        ['VG-104217', '7KQ4M2XP9HTD', 'a1'.repeat(32), '+33700000001', '1.4.2']
      ])
    })
  }

  it('has the line of each error named', () => {
    const lines = [HEADER, ROW.replace('VG-', 'XX-'), '', ROW.replace('+33700000001', '3.37E+10')]

    assert.throws(() => read(lines.join('\n')), /Line 2: serial must.*\nLine 4: simNumber must/)
  })

  it('is refused when a row has a cell too many', () => {
    assert.throws(() => read(`${HEADER}\n${ROW},5`), /Line 2: more cells than the header/)
  })

  it('is refused without a header', () => {
    assert.throws(() => read(ROW), /No header row with the columns serial, code, key/)
  })
})
