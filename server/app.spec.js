import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { assertRefused } from '../dev/testing/assertRefused.js'
import { serverForSpecs } from '../dev/testing/serverForSpecs.js'

describe('every route', async () => {
  const server = await serverForSpecs()
  const account = await server.addAccount()

  it('forbids caching', async () => {
    const { headers } = await account.get('/beacons')

    assert.equal(headers.get('Cache-Control'), 'no-store')
  })

  it('refuses broken JSON', async () => {
    const json = { 'Content-Type': 'application/json' }

    const response = await account.post('/beacons/link', Buffer.from('{"serial":'), json)

    assertRefused(response, 400, 'The request is not valid JSON')
  })

  it('refuses JSON over 64 KB', async () => {
    const response = await account.post('/beacons/link', { serial: 'x'.repeat(64 * 1024) })

    assertRefused(response, 413, 'The request is too large')
  })

  it('treats a malformed id like an unknown one', async () => {
    assertRefused(await account.get("/alerts/1'%20OR%20true"), 404, 'Alert not found')
  })

  it('keeps tokens and query strings out of the log', async () => {
    await account.get('/nowhere?lat=47.5214')

    assert.match(server.logLines.at(-1), /"status":404/)
    assert.doesNotMatch(server.logLines.join(), new RegExp(`${account.token}|47\\.5214`))
  })
})
