import { createSlice } from '@reduxjs/toolkit'

const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOffline: false, isInForeground: true },
  reducers: {
    connectionLost(state) {
      state.isOffline = true
    },
    serverAnswered(state) {
      state.isOffline = false
    },
    foregroundChanged(state, { payload: isInForeground }) {
      state.isInForeground = isInForeground
    }
  },
  selectors: {
    selectIsOffline: state => state.isOffline,
    selectIsInForeground: state => state.isInForeground
  }
})

export const connectionReducer = connectionSlice.reducer
export const { connectionLost, serverAnswered, foregroundChanged } = connectionSlice.actions
export const { selectIsOffline, selectIsInForeground } = connectionSlice.selectors
