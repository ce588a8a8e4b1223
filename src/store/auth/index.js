export * from './actions/restoreSession'
export * from './actions/signIn'
export * from './authSlice'
