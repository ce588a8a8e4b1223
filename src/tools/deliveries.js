const BEST_FIRST = ['delivered', 'sent', 'sending', 'failed', 'dropped']

/** The farthest that any of the alert's messages got to this person on this channel, or 'none'. */
export function bestStatus(deliveries, { userId, channel }) {
  const own = alertMessages(deliveries).filter(
    each => each.userId === userId && each.channel === channel
  )
  return BEST_FIRST.find(status => own.some(delivery => delivery.status === status)) ?? 'none'
}

export function deliverySummary(t, deliveries) {
  const messages = alertMessages(deliveries)
  const out = messages.filter(({ status }) => status === 'sent' || status === 'delivered')
  const count = new Set(out.map(delivery => delivery.userId)).size

  if (count > 0) return t('deliveries.sentTo', { count })
  if (messages.some(({ status }) => status === 'sending')) return t('deliveries.sending')
  return t('deliveries.sentToNobody')
}

function alertMessages(deliveries) {
  return deliveries.filter(delivery => delivery.occasion !== 'closed')
}
