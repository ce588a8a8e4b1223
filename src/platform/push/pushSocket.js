import { SESSION_ENDED } from '../../../rules/pushSocket'
import { SECOND_MS } from '../../../rules/time'
import { backOffMs } from '../../tools/backOff'

const HEARTBEAT_MS = 30 * SECOND_MS

/** A socket to the server that reconnects with back-off, until it is closed or its session ends. */
export function openPushSocket(
  { apiUrl, connection, clock },
  { bearer, onMessage, onSessionEnded }
) {
  let socket = null
  let failures = 0
  let hasHeard
  let cancelTimer = () => {}

  function connect() {
    hangUp()
    hasHeard = false
    cancelTimer = clock.every(HEARTBEAT_MS, checkPulse)
    socket = connection.openSocket(`${apiUrl.replace(/^http/, 'ws')}/push`)
    socket.onopen = () => send({ bearer })
    socket.onclose = ({ code }) => (code === SESSION_ENDED ? onSessionEnded() : reconnectLater())
    socket.onmessage = ({ data }) => {
      hasHeard = true
      failures = 0
      onMessage(JSON.parse(data))
    }
  }

  // A mobile network can drop a connection without either end being told.
  function checkPulse() {
    if (!hasHeard) return reconnectLater()
    hasHeard = false
    send({ ping: true })
  }

  function reconnectLater() {
    hangUp()
    failures += 1
    cancelTimer = clock.after(backOffMs(failures), connect)
  }

  function hangUp() {
    cancelTimer()
    if (!socket) return
    Object.assign(socket, { onopen: null, onclose: null, onmessage: null })
    socket.close()
    socket = null
  }

  function send(message) {
    if (socket && socket.readyState === socket.OPEN) socket.send(JSON.stringify(message))
  }

  connect()

  // A socket does not survive a change of network, such as from Wi-Fi to mobile data.
  const stopWatchingNetwork = connection.onChange(isConnected => isConnected && connect())

  return {
    send,
    close() {
      stopWatchingNetwork()
      hangUp()
    }
  }
}
