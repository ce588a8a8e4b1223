import { dialerFailed, dialerRequested } from '../rescueSlice'

export function dial(number) {
  return (dispatch, getState, { dialer }) => {
    dialer.open(number).catch(() => dispatch(dialerFailed(number)))
    dispatch(dialerRequested())
  }
}
