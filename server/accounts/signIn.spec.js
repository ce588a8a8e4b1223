import assert from 'node:assert/strict'
import { hash } from 'node:crypto'
import { describe, it } from 'node:test'

import { startIdentityProvider } from '../../dev/outside/identityProvider.js'
import { createApiClient } from '../../dev/testing/apiClient.js'
import { assertRefused } from '../../dev/testing/assertRefused.js'
import { serverForSpecs } from '../../dev/testing/serverForSpecs.js'

const NOT_ACCEPTED = 'The sign-in was not accepted'

describe('POST /auth/social', async () => {
  const server = await serverForSpecs()

  async function signIn(claims, details) {
    const idToken = await server.idTokenFor({ sub: 'someone', ...claims })
    return server.signedOut.post('/auth/social', { provider: 'google', idToken, ...details })
  }

  const badClaims = {
    'has expired': { exp: 1 },
    'is for another app': { aud: 'another-app' },
    'comes from another issuer': { iss: 'https://id.example.org' },
    'names nobody': { sub: undefined }
  }

  for (const [fault, claims] of Object.entries(badClaims)) {
    it(`refuses a token that ${fault}`, async () => {
      assertRefused(await signIn(claims), 401, NOT_ACCEPTED)
    })
  }

  it('refuses a token that is signed with another key', async test => {
    const impostor = await startIdentityProvider()
    test.after(impostor.stop)
    const [header, payload] = (await server.idTokenFor({ sub: 'someone' })).split('.')
    const [, , signature] = (await impostor.idTokenFor({ sub: 'someone' })).split('.')

    const response = await signIn({}, { idToken: `${header}.${payload}.${signature}` })

    assertRefused(response, 401, NOT_ACCEPTED)
  })

  it('accepts an Apple token with its nonce', async () => {
    const { status } = await signIn(
      { nonce: hash('sha256', 'n1') },
      { provider: 'apple', nonce: 'n1' }
    )

    assert.equal(status, 200)
  })

  it('refuses an Apple token without its nonce', async () => {
    const response = await signIn({ nonce: hash('sha256', 'n1') }, { provider: 'apple' })

    assertRefused(response, 401, NOT_ACCEPTED)
  })

  it('takes no address that Apple marks as verified "false"', async () => {
    const { body } = await signIn({ sub: 'a', email: 'a@example.org', email_verified: 'false' })

    assert.equal(body.user.email, null)
  })

  it('does not open the account of whoever already has the same address', async () => {
    const first = await server.addAccount()

    const { body } = await signIn({ sub: 'b', email: first.email, email_verified: true })

    assert.notEqual(body.user.id, first.id)
    assert.equal(body.user.email, null)
  })

  it('stores only a hash of the session token', async () => {
    const { body } = await signIn({ sub: 'c' })

    const session = await server.context.db.row(
      'SELECT token_hash FROM sessions WHERE user_id = $1',
      [body.user.id]
    )

    assert.equal(session.token_hash.toString('hex'), hash('sha256', body.token))
  })

  it('opens a session that still works years later', async () => {
    const { body } = await signIn()
    server.clock.set(new Date('2032-01-07T12:00Z'))

    const { status } = await createApiClient(server.url, body.token).get('/me')

    assert.equal(status, 200)
  })

  it('opens a session that ends at sign-out', async () => {
    const phone = createApiClient(server.url, (await signIn()).body.token)

    await phone.post('/auth/sign-out')

    assertRefused(await phone.get('/me'), 401, 'Please sign in again')
  })
})
