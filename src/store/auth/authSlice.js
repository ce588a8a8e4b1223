import { createSlice } from '@reduxjs/toolkit'

const authSlice = createSlice({
  name: 'auth',
  initialState: { status: 'restoring', userId: null, token: null },
  reducers: {
    signedIn: (state, { payload: { userId, token } }) => ({ status: 'signedIn', userId, token }),
    signedOut: () => ({ status: 'signedOut', userId: null, token: null })
  },
  selectors: {
    selectAuthStatus: state => state.status,
    selectUserId: state => state.userId,
    selectToken: state => state.token
  }
})

export const authReducer = authSlice.reducer
export const { signedIn, signedOut } = authSlice.actions
export const { selectAuthStatus, selectUserId, selectToken } = authSlice.selectors
