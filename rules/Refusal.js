/**
 * A request that is turned down. Users see `message`, which is also its own translation key.
 * `field` names the input at fault, when there is one.
 */
export class Refusal extends Error {
  constructor(status, message, field) {
    super(message)
    this.status = status
    this.field = field
  }
}
