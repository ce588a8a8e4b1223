import { writeMail } from './messages/mail.js'
import { writeSms } from './messages/sms.js'
import { selectMessage, updateStatus } from './queries.js'

/** Sends an SMS or an e-mail. It is written anew at each attempt, so a retry has the newest position. */
export async function sendDelivery(context, { deliveryId }) {
  const message = await selectMessage(context.db, deliveryId)
  if (message?.status !== 'sending') return

  const status = await attempt(context, message)
  await updateStatus(context.db, { deliveryId, status })
}

async function attempt(context, message) {
  const { gateways, log } = context
  const now = context.now()
  const isSms = message.channel === 'sms'
  const to = isSms ? message.phoneE164 : message.email
  if (!to || now > message.expiresAt) return 'failed'

  try {
    if (isSms) await gateways.sms.send({ to, text: writeSms(message, now) })
    else await gateways.mail.send({ to, ...writeMail(message, now) })
    return 'sent'
  } catch (error) {
    if (!error.isPermanent) throw error
    log.error({ deliveryId: message.deliveryId, err: error }, 'Message refused for good')
    return 'failed'
  }
}
