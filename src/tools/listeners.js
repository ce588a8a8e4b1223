export function createListeners() {
  const listeners = new Set()

  return {
    /** Returns the function that removes the listener. */
    add(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    tell(news) {
      for (const listener of listeners) listener(news)
    }
  }
}
