import { createListeners } from '../../src/tools/listeners'

/** A real connection with a switch. */
export function createConnection() {
  const listeners = createListeners()
  let isOnline = true

  return {
    async fetch(url, options) {
      if (!isOnline) throw new TypeError('Network request failed')
      return fetch(url, options)
    },
    onChange: listeners.add,

    setOnline(value) {
      isOnline = value
      listeners.tell(value)
    },
    /** NetInfo can be wrong: requests still get through. */
    claimOffline: () => listeners.tell(false)
  }
}
