export * from './connectionSlice'
