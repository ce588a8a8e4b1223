import { z } from 'zod'

import { Refusal } from '../rules/Refusal.js'

/** An id from an address. One that cannot exist gets the same answer as one that does not. */
export function parseId(text, notFoundMessage) {
  if (!z.regexes.guid.test(text)) throw new Refusal(404, notFoundMessage)
  return text
}

/** Who is asking, and about which beacon. */
export function beaconCaller(request) {
  return {
    userId: request.session.userId,
    beaconId: parseId(request.params.beaconId, 'Beacon not found')
  }
}

/** Who is asking, and about which alert. */
export function alertCaller(request) {
  return {
    userId: request.session.userId,
    alertId: parseId(request.params.alertId, 'Alert not found')
  }
}
