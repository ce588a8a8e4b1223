import { z } from 'zod'

import { hexKey } from './beacons/sealing.js'

const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|\[::1\])$/

function addressWithTls(plainScheme) {
  const tlsScheme = `${plainScheme}s`
  return z
    .url({
      protocol: new RegExp(`^(${plainScheme}|${tlsScheme})$`),
      error: `must be an ${tlsScheme}:// address`,
      abort: true
    })
    .refine(address => {
      const { protocol, hostname, searchParams } = new URL(address)
      const insistsOnStartTls = protocol === 'smtp:' && searchParams.get('requireTLS') === 'true'
      return protocol === `${tlsScheme}:` || insistsOnStartTls || LOOPBACK_HOST.test(hostname)
    }, `must use TLS (${tlsScheme}://) unless it is on loopback`)
}

const json = z.string().transform((text, context) => {
  try {
    return JSON.parse(text)
  } catch {
    context.addIssue({ code: 'custom', message: 'must be JSON' })
    return z.NEVER
  }
})

const signInProvider = z.object({
  issuers: z.array(z.string().min(1)).min(1),
  audiences: z.array(z.string().min(1)).min(1),
  jwksUrl: addressWithTls('http')
})

/** What the operator's commands need. */
export const storageSettings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),
  BEACON_KEYS_SECRET: hexKey
})

export const serverSettings = storageSettings.extend({
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.string().regex(/^\d+$/).transform(Number).pipe(z.number().max(65535)).default(3000),
  SIGN_IN_PROVIDERS: json.pipe(z.record(z.string(), signInProvider)),
  SMTP_URL: addressWithTls('smtp'),
  MAIL_FROM: z.string().includes('@', 'must be an e-mail address'),
  SMS_GATEWAY_URL: addressWithTls('http'),
  SMS_INBOUND_SECRET: z.string().min(1),
  RESCUE_CENTRE_URL: addressWithTls('http'),
  RESCUE_CENTRE_TOKEN: z.string().regex(/^[!-~]+$/, 'must be printable ASCII without spaces')
})

/** Throws an error that names each missing or malformed setting, and never shows a value. */
export function readConfig(settings, environment) {
  const result = settings.safeParse(environment, {
    error: issue => (issue.input === undefined ? 'is missing' : 'is malformed')
  })
  if (result.success) return result.data

  const problems = result.error.issues.map(issue => `${issue.path.join('.')} ${issue.message}`)
  throw new Error(problems.join('\n'))
}
