import { once } from 'node:events'
import { callbackify } from 'node:util'

import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'

import { GatewayStandIn } from './GatewayStandIn.js'

const SMTP_ERROR_BY_OUTCOME = {
  fail: Object.assign(new Error('Try again later'), { responseCode: 451 }),
  refuse: Object.assign(new Error('No such mailbox'), { responseCode: 550 })
}

export async function startMailServer() {
  const mailbox = new GatewayStandIn()

  async function receive(stream, { envelope }) {
    const { subject, text, html } = await simpleParser(stream, { skipTextToHtml: true })
    const to = envelope.rcptTo.map(({ address }) => address).join()
    const outcome = await mailbox.offer({ to, subject, text, html })
    if (outcome !== 'ok') throw SMTP_ERROR_BY_OUTCOME[outcome]
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: callbackify(receive)
  })

  // A sender that is killed resets its connections, which is no fault of the mail server.
  server.on('error', () => {})
  const listener = server.listen(0, '127.0.0.1')
  await once(listener, 'listening')

  return Object.assign(mailbox, {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    stop: () => new Promise(resolve => server.close(resolve))
  })
}
