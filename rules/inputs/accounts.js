import { z } from 'zod'

import { LANGUAGES } from '../languages.js'
import { toE164 } from './mobileNumber.js'
import { parseInput } from './parseInput.js'
import { emailAddress, lineOfText, name } from './text.js'

export const signInInput = z.object({
  provider: z.string(),
  idToken: z.string().min(1),
  nonce: z.string().optional(),
  // Apple gives the name to the app, and leaves it out of the token.
  name: z.string().optional()
})

export const emailCodeInput = z.object({
  code: z.string().transform(text => text.replace(/[\s-]/g, ''))
})

export const pushTokenInput = z.object({
  token: lineOfText(200),
  platform: z.enum(['android', 'ios'])
})

const profileInput = z
  .object({
    displayName: name,
    phoneE164: lineOfText(80),
    country: z.string().toUpperCase(),
    email: emailAddress,
    gearNote: lineOfText(200)
      .nullable()
      .transform(text => text || null),
    language: z.enum(LANGUAGES),
    timeZone: z.string().transform(standardTimeZone).refine(Boolean)
  })
  .partial()

export function parseProfileChanges(input) {
  const { country, ...changes } = parseInput(profileInput, input)
  if (changes.phoneE164 === undefined) return changes
  return { ...changes, phoneE164: toE164(changes.phoneE164, country) }
}

function standardTimeZone(timeZone) {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone
  } catch {
    return null
  }
}
