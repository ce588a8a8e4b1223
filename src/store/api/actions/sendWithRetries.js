import { nanoid } from '@reduxjs/toolkit'

import { backOff } from '../../../tools/backOff'
import { isWorthRetrying } from '../../../tools/requestErrors'
import { selectToken } from '../../auth/authSlice'
import { sendRequest } from './sendRequest'

const MAX_ATTEMPTS = 3

/** Like `sendRequest`, but network errors and 5xx are tried again. */
export function sendWithRetries(request) {
  return async (dispatch, getState, { clock }) => {
    const token = selectToken(getState())

    // The same key on each attempt lets the server recognise a write whose answer was lost.
    const headers = request.method === 'GET' ? {} : { 'Idempotency-Key': nanoid() }

    for (let attempt = 1; ; attempt += 1) {
      const result = await dispatch(sendRequest({ ...request, headers }))
      const wasDeletedEarlier =
        request.method === 'DELETE' && attempt > 1 && result.error?.status === 404
      if (wasDeletedEarlier) return { data: null }

      const isFinal = !result.error || !isWorthRetrying(result.error)
      if (isFinal || attempt === MAX_ATTEMPTS) return result

      await backOff(clock, attempt)
      if (token !== selectToken(getState())) return result
    }
  }
}
