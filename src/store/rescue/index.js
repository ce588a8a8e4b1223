export * from './actions/calls'
export * from './actions/resumeHandoffs'
export * from './rescueSlice'
