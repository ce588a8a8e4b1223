import { fromByteArray } from 'base64-js'
import { parse } from 'date-fns/parse'

const NO_CONTENT = 204
const ISO_TIME = /^\d{4}-\d\d-\d\dT/

/**
 * One HTTP exchange, started before this function returns. Resolves with
 * `{ ok, status, body, serverTime }`, or with null when no whole answer came in time.
 */
export async function exchange({ connection, clock }, { url, timeoutMs, ...options }) {
  // Android sets no timeout of its own, and Hermes has no AbortSignal.timeout.
  const controller = new AbortController()
  const cancelTimeout = clock.after(timeoutMs, () => controller.abort())
  try {
    const response = await connection.fetch(url, { ...options, signal: controller.signal })
    const { ok, status, headers } = response
    const body = await readBody(response)
    return { ok, status, body, serverTime: parseDateHeader(headers.get('Date') ?? '') }
  } catch {
    return null
  } finally {
    cancelTimeout()
  }
}

// Throws for an answer that cannot be Vigie's, such as a proxy's error or a Wi-Fi login page.
async function readBody(response) {
  if (response.status === NO_CONTENT) return null
  if (response.headers.get('Content-Type') === 'image/jpeg') {
    const bytes = new Uint8Array(await response.arrayBuffer())
    return `data:image/jpeg;base64,${fromByteArray(bytes)}`
  }
  return JSON.parse(await response.text(), timesAsNumbers)
}

function timesAsNumbers(key, value) {
  return key.endsWith('At') && ISO_TIME.test(value) ? Date.parse(value) : value
}

// Hermes's own Date parses ISO times only.
function parseDateHeader(header) {
  return parse(header.replace('GMT', 'Z'), 'EEE, dd MMM yyyy HH:mm:ss X', 0).getTime()
}
