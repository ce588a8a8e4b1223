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

  it('saves the fields given and keeps the others', async () => {
    const account = await server.addAccount({ gearNote: 'Red kite' })

    const { body } = await account.put('/me', {
      displayName: ' Léa\n Martin ',
      phoneE164: '06 12 34 56 78'
    })

    assert.deepEqual(
      [body.displayName, body.phoneE164, body.gearNote],
      ['Léa Martin', '+33612345678', 'Red kite']
    )
  })

  it('empties the gear note', async () => {
    const account = await server.addAccount({ gearNote: 'Red kite' })

    const { body } = await account.put('/me', { gearNote: '' })

    assert.equal(body.gearNote, null)
  })

  it('saves nothing when one field is bad', async () => {
    const account = await server.addAccount({ gearNote: 'Red kite' })

    const response = await account.put('/me', { gearNote: 'Blue', displayName: 'x'.repeat(81) })

    assert.deepEqual(response.body, { message: 'Maximum 80 characters', field: 'displayName' })
    assert.equal((await account.get('/me')).body.gearNote, 'Red kite')
  })

  it('keeps the old address while a new one waits for its code', async () => {
    const account = await server.addAccount()

    const { body } = await account.put('/me', { email: ' New@Example.org ' })

    assert.deepEqual([body.email, body.pendingEmail], [account.email, 'new@example.org'])
  })

  it('refuses an unknown session token', async () => {
    const response = await createApiClient(server.url, 'made-up').get('/beacons')

    assertRefused(response, 401, 'Please sign in again')
  })
})
