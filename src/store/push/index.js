export * from './actions/syncPush'
export * from './pushSlice'
