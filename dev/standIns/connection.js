import { createListeners } from '../../src/tools/listeners'

/** A real connection with a switch. */
export function createConnection() {
  const listeners = createListeners()
  const sockets = []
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
    openSocket(url) {
      const socket = new WebSocket(url)
      if (isOnline) sockets.push(socket)
      else socket.close()
      return socket
    },
    onChange: listeners.add,

    isQuiet: () => openRequests === 0,
    setOnline(value) {
      isOnline = value
      if (!isOnline) sockets.splice(0).forEach(socket => socket.close())
      listeners.tell(value)
    },
    /** NetInfo can be wrong: requests still get through. */
    claimOffline: () => listeners.tell(false)
  }
}
