import { GATEWAY_TIMEOUT_MS, GatewayError } from './GatewayError.js'

/** Makes one HTTP request. Resolves with its `{ ok, status, text }`, or throws when none comes in time. */
export async function callGateway(name, url, options) {
  try {
    const signal = AbortSignal.timeout(GATEWAY_TIMEOUT_MS)
    const response = await fetch(url, { ...options, signal, redirect: 'manual' })
    return { ok: response.ok, status: response.status, text: await response.text() }
  } catch (error) {
    throw new GatewayError(`The ${name} did not answer (${error.cause?.code ?? error.name})`)
  }
}
