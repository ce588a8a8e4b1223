import { createSlice } from '@reduxjs/toolkit'
import { persistReducer } from 'redux-persist'

const timeSlice = createSlice({
  name: 'time',
  initialState: { phoneTime: 0, serverOffsetMs: 0 },
  reducers: {
    ticked(state, { payload: phoneTime }) {
      state.phoneTime = phoneTime
    },
    serverTimeRead(state, { payload: { phoneTime, serverTime } }) {
      state.phoneTime = phoneTime
      state.serverOffsetMs = serverTime - phoneTime
    }
  }
})

export const { serverTimeRead } = timeSlice.actions

export function tick() {
  return (dispatch, getState, { clock }) => dispatch(timeSlice.actions.ticked(clock.now()))
}

/** The server's time at the last tick. Ages use it, because a phone's clock can be wrong. */
export function selectServerTime(state) {
  return state.time.phoneTime + state.time.serverOffsetMs
}

export function storedTimeReducer(storage) {
  const config = { key: 'time', version: 1, storage, whitelist: ['serverOffsetMs'], timeout: 0 }
  return persistReducer(config, timeSlice.reducer)
}
