import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { fixAt } from '../../dev/testing/examples.js'
import { startRescueScene } from '../../dev/testing/rescueScene.js'
import { serverForSpecs } from '../../dev/testing/serverForSpecs.js'
import { waitUntil } from '../../dev/testing/waitUntil.js'
import { SECOND_MS } from '../../rules/time.js'

describe('a rescue case', async () => {
  const server = await serverForSpecs()
  const centre = server.outside.rescueCentre

  async function typesReceived() {
    await server.settle()
    return centre.received.map(message => message.msgType)
  }

  it('opens once when three referents call at the same time', async () => {
    const referents = await Promise.all([1, 2, 3].map(() => server.addAccount()))
    const beacon = await server.addBeacon({ owner: referents[0], referents })
    const { handOff } = await startRescueScene(server, { crew: { beacon } })

    await Promise.all(referents.map(referent => handOff(referent)))

    assert.deepEqual(await typesReceived(), ['Alert'])
  })

  it('does not open without a call', async () => {
    const { beacon, referent, close } = await startRescueScene(server)

    await beacon.report({ fixes: [fixAt('12:00')] })
    await close(referent)

    assert.deepEqual(await typesReceived(), [])
  })

  it('does not open for a handoff that arrives after closing', async () => {
    const { referent, handOff, close } = await startRescueScene(server)
    await close(referent)

    await handOff(referent)

    assert.deepEqual(await typesReceived(), [])
  })

  it('is updated by a new last fix', async () => {
    const { beacon, referent, handOff } = await startRescueScene(server)
    await handOff(referent)

    await beacon.report({ fixes: [fixAt('12:00', { lat: 47.6, lon: -3.1 })] })

    assert.deepEqual(await typesReceived(), ['Alert', 'Update'])
    assert.equal(centre.received[1].info.area.circle, '47.600000,-3.100000 0.012')
  })

  it('is not updated by a late fix', async () => {
    const { beacon, referent, handOff } = await startRescueScene(server)
    await handOff(referent)

    await beacon.report({ fixes: [fixAt('11:00')] })

    assert.deepEqual(await typesReceived(), ['Alert'])
  })

  it('takes in a further alert as an update, whoever calls for it', async () => {
    const { alert, beacon, owner, referent, handOff } = await startRescueScene(server)
    await handOff(referent)

    const further = await beacon.lieStill()
    await handOff(owner, further)

    assert.deepEqual(await typesReceived(), ['Alert', 'Update'])
    assert.equal(centre.received[1].incidents, `${alert.id} ${further.id}`)
  })

  it('is not cancelled when one of two open alerts closes', async () => {
    const { beacon, referent, handOff, close } = await startRescueScene(server)
    await beacon.lieStill()
    await handOff(referent)

    await close(referent)

    assert.deepEqual(await typesReceived(), ['Alert'])
  })

  it('is cancelled, with the reason and author, when the last open alert closes', async () => {
    const { owner, referent, handOff, close } = await startRescueScene(server)
    await handOff(referent)

    await close(owner)

    assert.deepEqual(await typesReceived(), ['Alert', 'Cancel'])
    assert.equal(centre.received[1].note, 'Closed by Yann Guillou: rescued.')
  })

  it('is not held up by the stuck cancellation of an earlier one', async () => {
    const { beacon, referent, handOff, close } = await startRescueScene(server)
    await handOff(referent)
    await server.settle()
    centre.mode = 'refuse'
    await close(referent)
    await server.settle()
    centre.mode = 'ok'

    await handOff(referent, await beacon.press())

    assert.deepEqual(await typesReceived(), ['Alert', 'Alert'])
  })

  it('opens for the alert now open when a phone hands off one that it has not seen close', async () => {
    const { beacon, referent, handOff, close } = await startRescueScene(server)
    await handOff(referent)
    await close(referent)
    await server.settle()
    await beacon.press()

    await handOff(referent)

    assert.deepEqual(await typesReceived(), ['Alert', 'Cancel', 'Alert'])
  })

  it('reaches a centre that was down when it returns, in order', async () => {
    const { beacon, referent, handOff, close } = await startRescueScene(server)
    centre.mode = 'fail'
    await handOff(referent)
    await server.settle()
    centre.mode = 'ok'
    await beacon.report({ fixes: [fixAt('12:00')] })
    await close(referent)

    await server.skipAhead(5 * SECOND_MS)

    assert.deepEqual(await typesReceived(), ['Alert', 'Update', 'Cancel'])
  })

  it('sends the very same message again, even after a 4xx', async () => {
    const { referent, handOff } = await startRescueScene(server)
    centre.mode = 'refuse'
    await handOff(referent)
    await server.settle()

    await server.skipAhead(5 * SECOND_MS)

    const [first, second] = centre.attempts
    assert.equal(second.xml, first.xml)
  })

  it('is answered as received while the centre hangs', async () => {
    const { referent, handOff } = await startRescueScene(server)
    centre.mode = 'hang'

    const { body } = await handOff(referent)

    await waitUntil(() => centre.attempts.length > 0)
    assert.equal(body.handoff.status, 'received')
  })

  it('shows as delivered once the centre accepts', async () => {
    const { alert, referent, handOff } = await startRescueScene(server)
    await handOff(referent)
    await server.settle()

    const { body } = await referent.get(`/alerts/${alert.id}`)

    assert.equal(body.handoff.status, 'delivered')
  })

  it('shows when the centre lacks the newest position', async () => {
    const { alert, beacon, referent, handOff } = await startRescueScene(server)
    await handOff(referent)
    await server.settle()
    centre.mode = 'fail'

    await beacon.report({ fixes: [fixAt('12:00')] })

    const { body } = await referent.get(`/alerts/${alert.id}`)
    assert.equal(body.handoff.hasUnsentUpdate, true)
  })
})
