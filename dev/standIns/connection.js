import { createListeners } from '../../src/tools/listeners'

/** A real connection with a switch. */
export function createConnection() {
  const listeners = createListeners()
  let isOnline = true
  let openRequests = 0

  return {
    async fetch(url, options) {
      if (!isOnline) throw new TypeError('Network request failed')
      openRequests += 1
      try {
        const response = await fetch(url, options)
        await response.clone().arrayBuffer()
        return response
      } finally {
        openRequests -= 1
      }
    },
    onChange: listeners.add,

    isQuiet: () => openRequests === 0,
    setOnline(value) {
      isOnline = value
      listeners.tell(value)
    },
    /** NetInfo can be wrong: requests still get through. */
    claimOffline: () => listeners.tell(false)
  }
}
