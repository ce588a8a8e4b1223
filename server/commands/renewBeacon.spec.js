import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { addCrew } from '../../dev/testing/crew.js'
import { runScript } from '../../dev/testing/runScript.js'
import { serverForSpecs } from '../../dev/testing/serverForSpecs.js'
import { renewSubscription } from '../beacons/renewSubscription.js'

describe('npm run beacons:renew', async () => {
  const server = await serverForSpecs()

  it('adds a year', async () => {
    server.clock.set(new Date('2090-06-14T12:00Z'))
    const { beacon } = await addCrew(server)

    const result = await runScript('beacons:renew', [beacon.serial.toLowerCase()], server.settings)

    assert.deepEqual(result, { exitCode: 0, output: `${beacon.serial} now runs until 2092-06-14.` })
  })

  it('counts the year from today after a lapse', async () => {
    const { beacon } = await addCrew(server)
    server.clock.set(new Date('2030-06-14T12:00Z'))

    const { subscriptionEndsAt } = await renewSubscription(server.context, beacon.serial)

    assert.equal(subscriptionEndsAt, '2031-06-14')
  })

  it('fails for an unknown serial', async () => {
    const result = await runScript('beacons:renew', ['VG-1'], server.settings)

    assert.deepEqual(result, {
      exitCode: 1,
      output: 'No beacon has the serial VG-1\nNothing was renewed.'
    })
  })

  it('fails for a beacon that was never linked', async () => {
    const { serial } = await server.addBeacon()

    await assert.rejects(renewSubscription(server.context, serial), /never linked/)
  })
})
