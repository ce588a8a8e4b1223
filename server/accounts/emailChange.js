import { randomInt } from 'node:crypto'

import { Refusal } from '../../rules/Refusal.js'
import { MINUTE_MS } from '../../rules/time.js'
import { hashCode } from '../beacons/secrets.js'
import { translatorFor } from '../texts/translate.js'
import {
  claimEmail,
  deleteEmailChange,
  selectEmailChange,
  selectUserByEmail,
  upsertEmailChange
} from './queries.js'

const CODE_LIFE_MS = 30 * MINUTE_MS
const RESEND_AFTER_MS = MINUTE_MS
const TAKEN = 'This e-mail belongs to another account'

/** Mails a code to the new address. Asking for the current one calls off any change. */
export async function requestEmailChange(context, user, email) {
  const { db, config, guessLimits } = context
  const userId = user.id
  const now = context.now()
  if (email === user.email) return deleteEmailChange(db, userId)

  const waiting = await selectEmailChange(db, userId)
  const isRetry = waiting?.email === email && now - waiting.sentAt < RESEND_AFTER_MS
  if (isRetry) return

  // Every request counts, or this would be a way to probe for accounts or to flood a mailbox.
  await guessLimits.newAddresses({ userId, isHit: false })
  if (await selectUserByEmail(db, email)) throw new Refusal(409, TAKEN, { field: 'email' })

  const code = String(randomInt(100_000, 1_000_000))
  await mailCode(context, { email, code, language: user.language })
  await upsertEmailChange(db, { userId, email, codeHash: hashCode(config, code), now })
}

/** The code stays good until it expires, so that a retry whose first answer was lost succeeds. */
export async function confirmEmailChange({ db, config, guessLimits, now }, userId, code) {
  const change = await selectEmailChange(db, userId)
  const isHit = Boolean(change?.codeHash.equals(hashCode(config, code)))
  await guessLimits.emailCodes({ userId, isHit })

  if (!isHit) throw new Refusal(400, 'Wrong code')
  if (now() - change.sentAt > CODE_LIFE_MS) throw new Refusal(400, 'This code has expired')
  if (!(await claimEmail(db, { userId, email: change.email }))) throw new Refusal(409, TAKEN)
}

async function mailCode({ gateways }, { email, code, language }) {
  const t = translatorFor(language)
  try {
    await gateways.mail.send({
      to: email,
      subject: t('emailCode.subject'),
      text: t('emailCode.text', { code })
    })
  } catch (error) {
    if (!error.isPermanent) throw error
    throw new Refusal(400, 'This address does not accept mail', { field: 'email' })
  }
}
