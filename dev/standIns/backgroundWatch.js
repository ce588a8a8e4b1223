export function createBackgroundWatch({ isAvailable = true } = {}) {
  let isWatching = false

  return {
    isAvailable,
    start: () => (isWatching = true),
    stop: () => (isWatching = false),

    isWatching: () => isWatching
  }
}
