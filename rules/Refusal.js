/**
 * A request that is turned down. Users see `message`, which is also its own translation key.
 * `details` go into the answer beside it, such as the `field` at fault.
 */
export class Refusal extends Error {
  constructor(status, message, details) {
    super(message)
    this.status = status
    this.body = { message, ...details }
  }
}
