import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { assertRefused } from '../../dev/testing/assertRefused.js'
import { addCrew } from '../../dev/testing/crew.js'
import { serverForSpecs } from '../../dev/testing/serverForSpecs.js'

/** Makes the same guess many times at once, and counts those that were judged. */
async function countJudged(times, guess) {
  const responses = await Promise.all(Array.from({ length: times }, guess))
  return responses.filter(({ status }) => status !== 429).length
}

describe('guessing', async () => {
  const server = await serverForSpecs()

  function guessActivationCodes(account, times) {
    return countJudged(times, () => account.post('/beacons/link', { serial: 'VG-1', code: 'A' }))
  }

  it('stops after 10 wrong activation codes', async () => {
    assert.equal(await guessActivationCodes(await server.addAccount(), 25), 10)
  })

  it('then refuses the right activation code too', async () => {
    const account = await server.addAccount()
    const { serial, code } = await server.addBeacon()
    await guessActivationCodes(account, 10)

    const response = await account.post('/beacons/link', { serial, code })

    assertRefused(response, 429, 'Too many attempts. Try again in an hour.')
  })

  it('still takes the right activation code after 9 wrong ones', async () => {
    const account = await server.addAccount()
    const { serial, code } = await server.addBeacon()
    await guessActivationCodes(account, 9)

    assert.equal((await account.post('/beacons/link', { serial, code })).status, 200)
  })

  it('stops after 10 wrong e-mail codes', async () => {
    const account = await server.addAccount()
    await account.put('/me', { email: 'guessed@example.org' })

    const judged = await countJudged(25, () =>
      account.post('/me/email-confirmation', { code: '000000' })
    )

    assert.equal(judged, 10)
  })

  it('stops after 30 unknown invitation addresses', async () => {
    const { owner, beacon } = await addCrew(server)
    const invitation = { email: 'nobody@example.org', role: 'referent' }

    assert.equal(await countJudged(40, () => owner.post(`${beacon.path}/invites`, invitation)), 30)
  })

  it('never stops anyone from acting on an alert', async () => {
    const { referent, beacon } = await addCrew(server)
    const alert = await beacon.press()
    await guessActivationCodes(referent, 11)

    assert.equal((await referent.post(`/alerts/${alert.id}/ack`)).status, 200)
  })
})
