import { GATEWAY_TIMEOUT_MS, GatewayError } from './GatewayError.js'

const WORTH_RETRYING = [408, 429]

/** Makes one HTTP request, and throws a GatewayError unless the answer is a 2xx. */
export async function callGateway(name, url, options) {
  let response
  try {
    const signal = AbortSignal.timeout(GATEWAY_TIMEOUT_MS)
    response = await fetch(url, { ...options, signal, redirect: 'manual' })
    await response.arrayBuffer()
  } catch (error) {
    throw new GatewayError(`The ${name} did not answer (${error.cause?.code ?? error.name})`)
  }

  const { ok, status } = response
  const isPermanent = status >= 400 && status < 500 && !WORTH_RETRYING.includes(status)
  if (!ok) throw new GatewayError(`The ${name} answered ${status}`, { isPermanent })
}
