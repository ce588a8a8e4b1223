import { EventEmitter } from 'node:events'

const HTTP_FAULTS = { fail: 503, refuse: 403 }

/**
 * What the stand-ins for the SMS gateway, the mail server and the rescue centre share. Each lists
 * what it accepts and emits it as 'message'. `mode` is 'ok', 'fail', 'refuse' (for good) or 'hang'.
 */
export class GatewayStandIn extends EventEmitter {
  mode = 'ok'
  attempts = 0
  received = []

  accept(message) {
    const stamped = { at: Date.now(), ...message }
    this.received.push(stamped)
    this.emit('message', stamped)
  }

  answerHttp(response, message) {
    this.attempts += 1
    if (this.mode === 'hang') return
    if (this.mode === 'ok') this.accept(message)
    response.sendStatus(HTTP_FAULTS[this.mode] ?? 202)
  }

  reset() {
    this.mode = 'ok'
    this.attempts = 0
    this.received = []
  }

  /** Returns what has come since the last call. */
  take() {
    return this.received.splice(0)
  }
}
