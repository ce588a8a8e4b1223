import { SECOND_MS } from '../../../../rules/time'
import { backOff } from '../../../tools/backOff'
import { isWorthRetrying } from '../../../tools/requestErrors'
import { refreshAll, sendRequest } from '../../api'
import { selectUserId } from '../../auth'
import { selectAlertDetails } from '../../cache'
import { removeHandoff, storeHandoff } from '../handoffQueue'
import { handoffAnswered, handoffAttempted, selectHandoff } from '../rescueSlice'

const TIMEOUT_MS = 3 * SECOND_MS
const PASSING_REFUSALS = [401, 408, 429]

/**
 * Starts writing a waiting handoff to the queue and starts its request, both before it returns.
 * It then tries again with back-off until the server takes the handoff or refuses it for good.
 */
export function sendHandoff(alertId) {
  return async (dispatch, getState, { storage, clock }) => {
    const handoff = selectHandoff(getState(), alertId)
    if (handoff?.status !== 'waiting') return

    const entry = { userId: selectUserId(getState()), alertId, handoffAt: handoff.handoffAt }
    const attempt = handoff.attempts + 1
    dispatch(handoffAttempted(alertId))
    storeHandoff(storage, entry)
    const { error } = await dispatch(sendRequest(handoffRequest(getState(), entry)))

    if (!error || isFinal(error)) {
      removeHandoff(storage, entry)
      dispatch(handoffAnswered({ alertId, error }))
      dispatch(refreshAll())
      return
    }

    await backOff(clock, attempt)
    const isStillLatestAttempt = selectHandoff(getState(), alertId)?.attempts === attempt
    if (isStillLatestAttempt) dispatch(sendHandoff(alertId))
  }
}

function handoffRequest(state, { alertId, handoffAt }) {
  const { wearer, type, lastFixes } = selectAlertDetails(state, alertId) ?? {}
  return {
    method: 'POST',
    path: `/alerts/${alertId}/rescue-handoff`,
    body: { handoffAt: new Date(handoffAt).toISOString(), wearer, type, lastFixes },
    timeoutMs: TIMEOUT_MS
  }
}

function isFinal(error) {
  return !isWorthRetrying(error) && !PASSING_REFUSALS.includes(error.status)
}
