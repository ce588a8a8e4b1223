import { EventEmitter } from 'node:events'

const HTTP_FAULTS = { fail: 503, refuse: 403 }

/**
 * What the stand-ins for the SMS gateway, the mail server and the rescue centre share. Each lists
 * what it accepts and emits it as 'message'. `mode` is 'ok', 'fail', 'refuse' (for good) or 'hang'.
 */
export class GatewayStandIn extends EventEmitter {
  mode = 'ok'
  attempts = []
  received = []
  #hangUps = []

  accept(message) {
    const stamped = { at: Date.now(), ...message }
    this.received.push(stamped)
    this.emit('message', stamped)
  }

  answerHttp(response, message) {
    this.attempts.push(message)
    if (this.mode === 'hang') return this.#hangUps.push(() => response.destroy())
    if (this.mode === 'ok') this.accept(message)
    response.sendStatus(HTTP_FAULTS[this.mode] ?? 202)
  }

  reset() {
    for (const hangUp of this.#hangUps.splice(0)) hangUp()
    this.mode = 'ok'
    this.attempts = []
    this.received = []
  }

  /** Returns what has come since the last call. */
  take() {
    return this.received.splice(0)
  }
}
