import assert from 'node:assert/strict'
import { it } from 'node:test'

import { assertRefused } from '../../testing/assertRefused.js'
import { describeContract } from './describeContract.js'

describeContract('linking', server => {
  async function openBox() {
    const { serial, code } = await server.addBeacon()
    return { buyer: await server.addAccount(), label: { serial, code } }
  }

  it('makes the buyer the owner of a beacon that is off', async () => {
    const { buyer, label } = await openBox()

    const { body } = await buyer.post('/beacons/link', label)

    assert.deepEqual(body.roles, ['owner'])
    assert.equal(body.state, 'off')
  })

  it('starts the first year of subscription', async () => {
    const { buyer, label } = await openBox()

    const { body } = await buyer.post('/beacons/link', label)

    assert.equal(body.subscriptionEndsAt, '2028-01-07')
  })

  it('starts with applied settings that share the position only during alerts', async () => {
    const { buyer, label } = await openBox()

    const { body } = await buyer.post('/beacons/link', label)

    assert.equal(body.settings.syncState, 'applied')
    assert.equal(body.settings.shareMode, 'alertOnly')
  })

  it('ignores case, spaces and dashes', async () => {
    const { buyer, label } = await openBox()
    const typed = { serial: label.serial.replace('VG-', ' vg '), code: '7kq4 m2xp–9htd' }

    const { body } = await buyer.post('/beacons/link', typed)

    assert.equal(body.serial, label.serial)
  })

  it('refuses a wrong code', async () => {
    const { buyer, label } = await openBox()

    const response = await buyer.post('/beacons/link', { ...label, code: 'AAAA-AAAA-AAAA' })

    assertRefused(response, 404, 'Unknown code')
  })

  it('refuses a beacon that someone else has linked', async () => {
    const { buyer, label } = await openBox()
    const other = await server.addAccount()
    await buyer.post('/beacons/link', label)

    const response = await other.post('/beacons/link', label)

    assertRefused(response, 409, 'Already linked to another account')
  })

  it('accepts the same owner linking again', async () => {
    const { buyer, label } = await openBox()
    await buyer.post('/beacons/link', label)

    const { body } = await buyer.post('/beacons/link', label)

    assert.deepEqual(body.roles, ['owner'])
  })
})
