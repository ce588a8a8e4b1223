import { createListeners } from '../../tools/listeners'
import { openPushSocket } from './pushSocket'

/** The PushService. It lives outside React, so that Android can run it with no screen at all. */
export function createPushService({ notifier, appState, ...socketServices }) {
  const messageListeners = createListeners()
  const sessionEndListeners = createListeners()
  const shownDeliveries = new Set()
  let socket = null
  let registration = null
  let openListener = null
  let heldTap = null

  async function receive(message) {
    const { deliveryId } = message
    if (!deliveryId) return messageListeners.tell(message)

    if (!shownDeliveries.has(deliveryId)) {
      messageListeners.tell(message)
      const isInFront = appState.isInForeground()
      const isShown = await notifier.show(message, { keepsRinging: !isInFront }).catch(() => false)

      // A confirmation tells the others that this referent was reached, so it must be true.
      if (!isShown && !isInFront) return
      shownDeliveries.add(deliveryId)
    }
    socket?.send({ confirm: deliveryId })
  }

  function connect(bearer) {
    return new Promise(resolve => {
      socket = openPushSocket(socketServices, {
        bearer,
        onMessage(message) {
          if (message.token) resolve(message.token)
          if (message.event) receive(message)
        },
        onSessionEnded() {
          unregister()
          sessionEndListeners.tell()
        }
      })
    })
  }

  function unregister() {
    socket?.close()
    socket = null
    registration = null
    heldTap = null
  }

  // A tap that starts the app comes before any screen can listen.
  notifier.onTap(tap => {
    if (openListener) openListener(tap)
    else heldTap = tap
  })

  return {
    /** Resolves with the push token. Calling it again keeps the same socket. */
    register(bearer) {
      registration ??= connect(bearer)
      return registration
    },
    unregister,
    onMessage: messageListeners.add,
    onSessionEnded: sessionEndListeners.add,

    onOpen(listener) {
      openListener = listener
      notifier.takeLaunchTap().then(launchTap => {
        const tap = heldTap ?? launchTap
        heldTap = null
        if (tap) openListener?.(tap)
      })
      return () => (openListener = null)
    }
  }
}
