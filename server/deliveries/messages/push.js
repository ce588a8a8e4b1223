import { sentencesOf } from './sentences.js'

/** It shows on a locked screen, so it carries no position. */
export function writePush(message, now) {
  const { deliveryId, alertId, type, beaconId, occasion } = message
  const { t, headline, stillOpen } = sentencesOf(message, now)

  return {
    deliveryId,
    alertId,
    type,
    beaconId,
    event: ['opened', 'closed'].includes(occasion) ? occasion : 'reminder',
    title: headline(),
    body: occasion === 'closed' ? stillOpen() : t('push.body')
  }
}
