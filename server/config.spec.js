import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { readConfig, serverSettings } from './config.js'

function providersAt(jwksUrl) {
  return JSON.stringify({ google: { issuers: ['google'], audiences: ['vigie'], jwksUrl } })
}

function readWith(changes) {
  return readConfig(serverSettings, {
    DATABASE_URL: 'postgres://db.example.org/vigie',
    BEACON_KEYS_SECRET: 'ab'.repeat(32),
    SIGN_IN_PROVIDERS: providersAt('https://id.example.org/keys'),
    SMS_GATEWAY_URL: 'https://sms.example.org/cgi-bin/sendsms?username=vigie&password=secret',
    SMS_INBOUND_SECRET: 'secret',
    RESCUE_CENTRE_URL: 'https://rescue.example.org/cap',
    RESCUE_CENTRE_TOKEN: 'secret',
    SMTP_URL: 'smtps://mail.example.org',
    MAIL_FROM: 'Vigie <alerts@example.org>',
    ...changes
  })
}

describe('the settings check', () => {
  it('listens on loopback port 3000 by default', () => {
    const { HOST, PORT } = readWith({})

    assert.deepEqual([HOST, PORT], ['127.0.0.1', 3000])
  })

  it('names a missing setting', () => {
    assert.throws(() => readWith({ DATABASE_URL: undefined }), {
      message: 'DATABASE_URL is missing'
    })
  })

  it('names a malformed setting without showing its value', () => {
    assert.throws(() => readWith({ BEACON_KEYS_SECRET: 'hunter2' }), {
      message: 'BEACON_KEYS_SECRET must be 64 hex digits'
    })
  })

  it('names a setting that is not JSON', () => {
    assert.throws(() => readWith({ SIGN_IN_PROVIDERS: '{google' }), {
      message: 'SIGN_IN_PROVIDERS must be JSON'
    })
  })

  it('refuses a provider address without TLS', () => {
    const SIGN_IN_PROVIDERS = providersAt('http://127.0.0.1.example.org/keys')

    assert.throws(() => readWith({ SIGN_IN_PROVIDERS }), /google\.jwksUrl must use TLS/)
  })

  it('refuses a mail address on which TLS is optional', () => {
    assert.throws(
      () => readWith({ SMTP_URL: 'smtp://mail.example.org:587' }),
      /SMTP_URL must use TLS/
    )
  })

  it('accepts a mail address that insists on STARTTLS', () => {
    assert.doesNotThrow(() => readWith({ SMTP_URL: 'smtp://mail.example.org:587?requireTLS=true' }))
  })

  it('accepts an address without TLS on loopback', () => {
    const config = readWith({ SIGN_IN_PROVIDERS: providersAt('http://127.0.0.1:9000/keys') })

    assert.equal(config.SIGN_IN_PROVIDERS.google.jwksUrl, 'http://127.0.0.1:9000/keys')
  })
})
