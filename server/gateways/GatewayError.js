import { SECOND_MS } from '../../rules/time.js'

/** Shorter than the time after which a job goes to another worker. */
export const GATEWAY_TIMEOUT_MS = 10 * SECOND_MS

/** Safe to log: unlike the error that caused it, it names no recipient and no credentials. */
export class GatewayError extends Error {
  constructor(message, { isPermanent = false } = {}) {
    super(message)
    this.isPermanent = isPermanent
  }
}
