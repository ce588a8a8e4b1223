import { createSlice } from '@reduxjs/toolkit'

const rescueSlice = createSlice({
  name: 'rescue',
  initialState: { undialledNumber: null },
  reducers: {
    dialerRequested(state) {
      state.undialledNumber = null
    },
    dialerFailed(state, { payload: number }) {
      state.undialledNumber = number
    }
  },
  selectors: {
    selectUndialledNumber: state => state.undialledNumber
  }
})

export const rescueReducer = rescueSlice.reducer
export const { dialerRequested, dialerFailed } = rescueSlice.actions
export const { selectUndialledNumber } = rescueSlice.selectors
