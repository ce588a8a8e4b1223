export * from './actions/calls'
export * from './rescueSlice'
