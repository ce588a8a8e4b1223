import { createSlice } from '@reduxjs/toolkit'

const pushSlice = createSlice({
  name: 'push',
  initialState: { areNotificationsAllowed: true },
  reducers: {
    notificationsChecked(state, { payload: areAllowed }) {
      state.areNotificationsAllowed = areAllowed
    }
  },
  selectors: {
    selectAreNotificationsAllowed: state => state.areNotificationsAllowed
  }
})

export const pushReducer = pushSlice.reducer
export const { notificationsChecked } = pushSlice.actions
export const { selectAreNotificationsAllowed } = pushSlice.selectors
