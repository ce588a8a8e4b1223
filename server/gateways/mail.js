import nodemailer from 'nodemailer'

import { JOBS_AT_ONCE } from '../db/worker.js'
import { GATEWAY_TIMEOUT_MS, GatewayError } from './GatewayError.js'

export function createMailGateway(config) {
  const transport = nodemailer.createTransport({
    url: config.SMTP_URL,
    pool: true,
    // A mail that had to wait for a connection could outlast its job, and so go twice.
    maxConnections: JOBS_AT_ONCE,
    // The job queue does the retrying.
    maxRequeues: 0,
    connectionTimeout: GATEWAY_TIMEOUT_MS,
    greetingTimeout: GATEWAY_TIMEOUT_MS,
    socketTimeout: GATEWAY_TIMEOUT_MS
  })

  return {
    async send({ to, subject, text, html }) {
      try {
        await transport.sendMail({ from: config.MAIL_FROM, to, subject, text, html })
      } catch ({ code, responseCode }) {
        // A refused login is the operator's to mend, after which the mail can still go.
        const isPermanent = responseCode >= 500 && code !== 'EAUTH'
        throw new GatewayError(`The mail was not taken (${responseCode ?? code})`, { isPermanent })
      }
    },
    close: () => transport.close()
  }
}
