export * from './actions/restoreSession'
export * from './actions/signIn'
export * from './actions/signOut'
export * from './authSlice'
