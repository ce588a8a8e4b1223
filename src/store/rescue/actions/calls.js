import { EUROPEAN_EMERGENCY_NUMBER } from '../../../../rules/emergencyNumbers'
import { selectServerTime, tick } from '../../time'
import {
  dialerFailed,
  dialerFailureCleared,
  handoffRecorded,
  operatorWordsRequested
} from '../rescueSlice'
import { sendHandoff } from './sendHandoff'

// Nothing here may be awaited or put on a timer. The dialer must open at once, and as soon as it
// covers the app, timers stop and the system may kill us.

export function callSeaRescue(alertId) {
  return (dispatch, getState, { seaRescueNumber }) => {
    dispatch(tick())
    dispatch(handoffRecorded({ alertId, handoffAt: selectServerTime(getState()) }))
    dispatch(sendHandoff(alertId))
    dispatch(dial(seaRescueNumber))
    dispatch(operatorWordsRequested(alertId))
  }
}

export function callEuropeanEmergency(alertId) {
  return dispatch => {
    dispatch(dial(EUROPEAN_EMERGENCY_NUMBER))
    dispatch(operatorWordsRequested(alertId))
  }
}

export function dial(number) {
  return (dispatch, getState, { dialer }) => {
    dialer.open(number).catch(() => dispatch(dialerFailed(number)))
    dispatch(dialerFailureCleared())
  }
}
