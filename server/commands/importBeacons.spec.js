import assert from 'node:assert/strict'
import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { after, describe, it } from 'node:test'

import { assertRefused } from '../../dev/testing/assertRefused.js'
import { runScript } from '../../dev/testing/runScript.js'
import { serverForSpecs } from '../../dev/testing/serverForSpecs.js'

const KEY = 'a1'.repeat(32)

function row(serial, key = KEY) {
  return `${serial},7KQ4-M2XP-9HTD,${key},+33700000001,1.4.2`
}

describe('npm run beacons:import', async () => {
  const server = await serverForSpecs()
  const folder = await mkdtemp(path.join(tmpdir(), 'vigie-'))
  after(() => rm(folder, { recursive: true }))

  async function importRows(...rows) {
    const file = path.join(folder, 'beacons.csv')
    await writeFile(file, ['serial,code,key,simNumber,firmware', ...rows].join('\n'))
    return runScript('beacons:import', [file], server.settings)
  }

  async function link(serial) {
    const buyer = await server.addAccount()
    return buyer.post('/beacons/link', { serial, code: '7KQ4-M2XP-9HTD' })
  }

  it('makes a beacon ready to link', async () => {
    await importRows(row('VG-100001'))

    const { body } = await link('VG-100001')

    assert.equal(body.firmware, '1.4.2')
  })

  it('skips rows that it already has', async () => {
    await importRows(row('VG-100002'))

    const result = await importRows(row('VG-100002'), row('VG-100003'))

    assert.deepEqual(result, { exitCode: 0, output: '1 imported, 1 already known.' })
  })

  it('takes nothing from a file in which a serial has two keys', async () => {
    const result = await importRows(row('VG-100004'), row('VG-100004', 'b2'.repeat(32)))

    assert.deepEqual(result, {
      exitCode: 1,
      output: 'Line 3: VG-100004 already has another code, key or SIM\nNothing was imported.'
    })
    assertRefused(await link('VG-100004'), 404, 'Unknown code')
  })

  it('stores neither the key nor the code in clear', async () => {
    await importRows(row('VG-100005'))

    const { stored } = await server.context.db.row(
      'SELECT sealed_key || code_hash AS stored FROM beacons WHERE number = 100005'
    )

    assert.equal(stored.includes(Buffer.from(KEY, 'hex')), false)
    assert.equal(stored.includes('7KQ4'), false)
  })
})
