import { untilItWorks } from '../../../tools/backOff'
import { selectUserId } from '../../auth'
import { readHandoffs } from '../handoffQueue'
import {
  handoffRecorded,
  operatorWordsRequested,
  selectHandoff,
  selectHandoffs
} from '../rescueSlice'
import { sendHandoff } from './sendHandoff'

/** Tries the waiting handoffs again now, without waiting for their back-off. */
export function retryHandoffs() {
  return (dispatch, getState) => {
    for (const alertId of Object.keys(selectHandoffs(getState()))) dispatch(sendHandoff(alertId))
  }
}

/** Takes up the handoffs that this account left in the queue when it was killed or signed out. */
export function resumeHandoffs() {
  return async (dispatch, getState, { storage, clock }) => {
    const userId = selectUserId(getState())
    const entries = await untilItWorks(clock, () => readHandoffs(storage, userId))
    if (userId !== selectUserId(getState())) return

    for (const entry of entries.filter(({ alertId }) => !selectHandoff(getState(), alertId))) {
      dispatch(handoffRecorded(entry))
      dispatch(sendHandoff(entry.alertId))
      dispatch(operatorWordsRequested(entry.alertId))
    }
  }
}
