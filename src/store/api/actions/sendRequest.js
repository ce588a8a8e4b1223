import { SECOND_MS } from '../../../../rules/time'
import { selectToken, signedOut } from '../../auth/authSlice'
import { connectionLost, serverAnswered } from '../../connection'
import { selectServerTime, serverTimeRead } from '../../time'
import { exchange } from '../exchange'

const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS

/** Makes one attempt at a request. Resolves with `{ data, meta }` or `{ error }`, and never rejects. */
export function sendRequest({
  method,
  path,
  body,
  bytes,
  headers,
  timeoutMs = DEFAULT_TIMEOUT_MS
}) {
  return async (dispatch, getState, services) => {
    const token = selectToken(getState())
    const answer = await exchange(services, {
      url: `${services.apiUrl}${path}`,
      method,
      timeoutMs,
      body: bytes ?? JSON.stringify(body),
      headers: {
        'Content-Type': bytes ? 'application/octet-stream' : 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers
      }
    })

    const isForEndedSession = token !== selectToken(getState())
    if (isForEndedSession) return { error: { status: 401 } }

    if (!answer) {
      dispatch(connectionLost())
      return { error: {} }
    }

    const { ok, status, serverTime } = answer
    if (serverTime) dispatch(serverTimeRead({ serverTime, phoneTime: services.clock.now() }))

    // After a read that failed, the screen shows what was cached, and must say so.
    if (status < 500) dispatch(serverAnswered())
    else if (method === 'GET') dispatch(connectionLost())

    if (status === 401 && token) dispatch(signedOut())

    if (!ok) return { error: { ...answer.body, status } }
    return { data: answer.body, meta: { answeredAt: selectServerTime(getState()) } }
  }
}
