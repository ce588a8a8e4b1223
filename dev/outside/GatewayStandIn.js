import { EventEmitter } from 'node:events'

export const HTTP_STATUS_BY_OUTCOME = { ok: 202, fail: 503, refuse: 403 }

/**
 * What the stand-ins for the SMS gateway, the mail server and the rescue centre share. Each lists
 * what it accepts and emits it as 'message'. `mode` is 'ok', 'fail', 'refuse' (for good) or 'hang'.
 */
export class GatewayStandIn extends EventEmitter {
  mode = 'ok'
  attempts = []
  received = []
  #hanging = []

  /** Resolves with the outcome to answer with: 'ok', 'fail' or 'refuse'. */
  async offer(content) {
    const message = { at: performance.now(), ...content }
    this.attempts.push(message)
    if (this.mode === 'hang') return new Promise(resolve => this.#hanging.push(resolve))

    if (this.mode === 'ok') {
      this.received.push(message)
      this.emit('message', message)
    }
    return this.mode
  }

  /** Returns what has come since the last call. */
  take() {
    return this.received.splice(0)
  }

  answerHanging(outcome) {
    for (const resolve of this.#hanging.splice(0)) resolve(outcome)
  }

  reset() {
    this.answerHanging('fail')
    this.mode = 'ok'
    this.attempts = []
    this.received = []
  }
}
