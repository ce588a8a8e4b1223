import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { assertRefused } from '../../dev/testing/assertRefused.js'
import { addCrew } from '../../dev/testing/crew.js'
import { at } from '../../dev/testing/examples.js'
import { serverForSpecs } from '../../dev/testing/serverForSpecs.js'

const RELAY = 'x7k2@privaterelay.appleid.com'

describe('a new e-mail address', async () => {
  const server = await serverForSpecs()
  const { mail } = server.outside

  /** Resolves with a function that sends the mailed code back. */
  async function askFor(account, email) {
    await account.put('/me', { email })
    const [code] = mail.received.at(-1).text.match(/\d{6}/)
    return () => account.post('/me/email-confirmation', { code })
  }

  async function invite(email) {
    const { owner, beacon } = await addCrew(server)
    return owner.post(`${beacon.path}/invites`, { email, role: 'referent' })
  }

  it('gets no invitations until it is confirmed', async () => {
    await askFor(await server.addAccount(), 'anne@example.org')

    assertRefused(await invite('anne@example.org'), 404, 'No account with this e-mail')
  })

  it('gets invitations once confirmed, in place of a relay address', async () => {
    const account = await server.addAccount({ email: `a${RELAY}` })
    const confirm = await askFor(account, 'bea@example.org')

    await confirm()

    assert.equal((await invite('bea@example.org')).body.userId, account.id)
  })

  it('is kept at the next sign-in with the relay address', async () => {
    const confirm = await askFor(
      await server.addAccount({ subject: 'c', email: RELAY }),
      'cleo@example.org'
    )
    await confirm()
    const idToken = await server.idTokenFor({ sub: 'c', email: RELAY, email_verified: true })

    const { body } = await server.signedOut.post('/auth/social', { provider: 'google', idToken })

    assert.equal(body.user.email, 'cleo@example.org')
  })

  it('belongs to the first account that confirms it', async () => {
    const confirmSlow = await askFor(await server.addAccount(), 'dan@example.org')
    const confirmQuick = await askFor(await server.addAccount(), 'dan@example.org')
    await confirmQuick()

    assertRefused(await confirmSlow(), 409, 'This e-mail belongs to another account')
  })

  it('is not confirmed by a code that is over half an hour old', async () => {
    const confirm = await askFor(await server.addAccount(), 'eve@example.org')
    server.clock.set(at('12:31'))

    assertRefused(await confirm(), 400, 'This code has expired')
  })

  it('gets one mail when the request is retried', async () => {
    const account = await server.addAccount()

    await askFor(account, 'fay@example.org')
    await askFor(account, 'fay@example.org')

    assert.equal(mail.received.length, 1)
  })

  it('is refused when its mail server refuses it', async () => {
    const account = await server.addAccount()
    mail.mode = 'refuse'

    const response = await account.put('/me', { email: 'gus@example.org' })

    assertRefused(response, 400, 'This address does not accept mail')
  })
})
