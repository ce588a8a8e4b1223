export * from './cacheSlice'
export * from './selectors'
export * from './storedCache'
