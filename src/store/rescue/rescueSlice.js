import { createSlice } from '@reduxjs/toolkit'

import { signedOut } from '../auth'

const initialState = {
  undialledNumber: null,
  // This phone's own handoffs, by alert id. Their status is 'waiting', 'received' or 'refused'.
  handoffs: {},
  operatorWordsByAlert: {}
}

const rescueSlice = createSlice({
  name: 'rescue',
  initialState,
  reducers: {
    dialerFailureCleared(state) {
      state.undialledNumber = null
    },
    dialerFailed(state, { payload: number }) {
      state.undialledNumber = number
    },
    operatorWordsRequested(state, { payload: alertId }) {
      state.operatorWordsByAlert[alertId] = true
    },
    handoffRecorded(state, { payload: { alertId, handoffAt } }) {
      const earlier = state.handoffs[alertId]
      if (earlier && earlier.status !== 'refused') return
      state.handoffs[alertId] = { handoffAt, status: 'waiting', attempts: 0 }
    },
    handoffAttempted(state, { payload: alertId }) {
      state.handoffs[alertId].attempts += 1
    },
    handoffAnswered(state, { payload: { alertId, error } }) {
      state.handoffs[alertId].status = error ? 'refused' : 'received'
      state.handoffs[alertId].error = error
    }
  },
  extraReducers: builder => {
    builder.addCase(signedOut, () => initialState)
  },
  selectors: {
    selectUndialledNumber: state => state.undialledNumber,
    selectHandoffs: state => state.handoffs,
    selectHandoff: (state, alertId) => state.handoffs[alertId],
    selectWantsOperatorWords: (state, alertId) => alertId in state.operatorWordsByAlert
  }
})

export const rescueReducer = rescueSlice.reducer
export const {
  dialerFailureCleared,
  dialerFailed,
  operatorWordsRequested,
  handoffRecorded,
  handoffAttempted,
  handoffAnswered
} = rescueSlice.actions
export const { selectUndialledNumber, selectHandoffs, selectHandoff, selectWantsOperatorWords } =
  rescueSlice.selectors
