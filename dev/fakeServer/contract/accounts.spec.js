import assert from 'node:assert/strict'
import { it } from 'node:test'

import { createApiClient } from '../../testing/apiClient.js'
import { assertRefused } from '../../testing/assertRefused.js'
import { describeContract } from './describeContract.js'

describeContract('accounts', server => {
  async function signIn(claims) {
    const idToken = await server.idTokenFor(claims)
    const { body } = await server.signedOut.post('/auth/social', { provider: 'google', idToken })
    return body
  }

  it('exchanges a provider token for a token that opens the profile', async () => {
    const claims = { sub: 'lea', name: 'Léa', email: 'lea@example.org', email_verified: true }
    const { token } = await signIn(claims)

    const { body } = await createApiClient(server.url, token).get('/me')

    assert.equal(body.displayName, 'Léa')
    assert.equal(body.email, 'lea@example.org')
  })

  it('finds the same account at the next sign-in', async () => {
    const first = await signIn({ sub: 'tom' })
    const second = await signIn({ sub: 'tom' })

    assert.equal(second.user.id, first.user.id)
  })

  it('refuses a made-up provider token', async () => {
    const response = await server.signedOut.post('/auth/social', {
      provider: 'google',
      idToken: 'x'
    })

    assertRefused(response, 401, 'The sign-in was not accepted')
  })

  it('names the field that a sign-in lacks', async () => {
    const response = await server.signedOut.post('/auth/social', { provider: 'google' })

    assertRefused(response, 400, 'Missing idToken')
  })

  it('refuses an unknown session token', async () => {
    const response = await createApiClient(server.url, 'made-up').get('/beacons')

    assertRefused(response, 401, 'Please sign in again')
  })
})
