import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import express from 'express'

import { listen } from '../../dev/listen.js'
import { createSmsGateway } from './sms.js'

describe('an answer from Kannel', () => {
  const answers = [
    { status: 403, text: 'Not routable. Do not try again.', isPermanent: true },
    { status: 403, text: 'Authorization failed for sendsms', isPermanent: false },
    { status: 503, text: 'Temporal failure, try again later.', isPermanent: false }
  ]

  for (const { status, text, isPermanent } of answers) {
    it(`"${text}" is ${isPermanent ? 'final' : 'worth a retry'}`, async test => {
      const kannel = await listen(
        express().use((request, response) => response.status(status).send(text))
      )
      test.after(kannel.stop)

      const sending = createSmsGateway({ SMS_GATEWAY_URL: kannel.url }).send({
        to: '+33639980001',
        text: 'Hi'
      })

      await assert.rejects(sending, { isPermanent })
    })
  }
})
