import { SECOND_MS } from '../../rules/time'
import { api, refreshAll } from './api'
import { restoreSession } from './auth'
import { connectionLost, foregroundChanged } from './connection'
import { retryHandoffs } from './rescue'
import { tick } from './time'

const TICK_MS = 5 * SECOND_MS

/** Connects the store to the device. Returns the function that disconnects it. */
export function launch() {
  return (dispatch, getState, { appState, clock, connection, push }) => {
    function handleAppState(isInForeground) {
      // Timers stop in the background, so ages must catch up before anything is drawn.
      dispatch(tick())
      dispatch(foregroundChanged(isInForeground))
      if (isInForeground) dispatch(retryHandoffs())
    }

    // Only an answer from the server clears Offline, so a network that comes back is put to the test.
    function handleNetwork(isConnected) {
      if (!isConnected) return dispatch(connectionLost())
      dispatch(refreshAll())
      dispatch(retryHandoffs())
    }

    handleAppState(appState.isInForeground())
    dispatch(restoreSession())

    const subscriptions = [
      clock.every(TICK_MS, () => dispatch(tick())),
      appState.onChange(handleAppState),
      connection.onChange(handleNetwork),
      push.onMessage(() => dispatch(refreshAll()))
    ]

    return () => {
      for (const unsubscribe of subscriptions) unsubscribe()
      dispatch(api.util.resetApiState())
    }
  }
}
