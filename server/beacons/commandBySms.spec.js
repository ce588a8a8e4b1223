import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { addCrew } from '../../dev/testing/crew.js'
import { fixAt } from '../../dev/testing/examples.js'
import { serverForSpecs } from '../../dev/testing/serverForSpecs.js'
import { SECOND_MS } from '../../rules/time.js'
import { decodeCommand } from '../fixes/protocol/frames.js'

describe('a command by SMS', async () => {
  const server = await serverForSpecs()
  const { sms } = server.outside

  async function takeCommands(beacon) {
    await server.settle()
    return sms
      .take()
      .map(({ to, text }) => ({ to, ...decodeCommand(beacon.key, Buffer.from(text, 'base64')) }))
  }

  it('goes to the SIM when settings are saved', async () => {
    const { beacon, wearer } = await addCrew(server)

    await wearer.put(`${beacon.path}/settings`, { gpsIntervalMin: 20 })

    assert.deepEqual(await takeCommands(beacon), [
      {
        to: beacon.simNumber,
        ackSequence: 0,
        settingsVersion: 1,
        gpsIntervalMin: 20,
        immobilityEnabled: false
      }
    ])
  })

  it('goes once when a save is retried with the same Idempotency-Key', async () => {
    const { beacon, wearer } = await addCrew(server)
    const save = () =>
      wearer.put(`${beacon.path}/settings`, { gpsIntervalMin: 20 }, { 'Idempotency-Key': 'k1' })
    await save()

    const { body } = await save()

    assert.equal(body.version, 1)
    assert.equal((await takeCommands(beacon)).length, 1)
  })

  it('answers an alarm that came by SMS', async () => {
    const { beacon } = await addCrew(server)

    await beacon.press({ sequence: 42, transport: 'sms' })

    const commands = await takeCommands(beacon)
    assert.equal(commands.find(({ to }) => to === beacon.simNumber).ackSequence, 42)
  })

  it('answers an SMS report that states an old version', async () => {
    const { beacon, wearer } = await addCrew(server)
    await wearer.put(`${beacon.path}/settings`, { gpsIntervalMin: 20 })
    await takeCommands(beacon)

    await beacon.report({ settingsVersion: 0, transport: 'sms' })

    const [command] = await takeCommands(beacon)
    assert.equal(command.settingsVersion, 1)
  })

  it('does not answer an ordinary SMS report', async () => {
    const { beacon } = await addCrew(server)

    await beacon.report({ fixes: [fixAt('11:55')], transport: 'sms' })

    assert.deepEqual(await takeCommands(beacon), [])
  })

  it('is tried again 5 s after the gateway fails', async () => {
    const { beacon, wearer } = await addCrew(server)
    sms.mode = 'fail'
    await wearer.put(`${beacon.path}/settings`, { gpsIntervalMin: 20 })
    await server.settle()

    sms.mode = 'ok'
    await server.skipAhead(5 * SECOND_MS)

    assert.equal((await takeCommands(beacon)).length, 1)
  })
})
