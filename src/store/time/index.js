export * from './timeSlice'
