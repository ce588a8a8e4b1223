import { WebSocketServer } from 'ws'
import { z } from 'zod'

import { SESSION_ENDED } from '../../rules/pushSocket.js'
import { SECOND_MS } from '../../rules/time.js'

const HEARTBEAT_MS = 30 * SECOND_MS

const phoneMessage = z
  .object({ bearer: z.string(), confirm: z.guid(), ping: z.boolean() })
  .partial()

/**
 * The `/push` WebSocket. It knows phones and their sessions, and nothing of alerts.
 * A phone is a `{ session, send(message), signOut() }`.
 */
export function openPushSocket({ httpServer, log, findSession, onConnect, onConfirm }) {
  const server = new WebSocketServer({ server: httpServer, path: '/push', maxPayload: 1024 })
  const phonesByUser = new Map()
  const silentSockets = new WeakSet()

  function phonesOf(userId) {
    return phonesByUser.get(userId) ?? []
  }

  function setPhonesOf(userId, phones) {
    if (phones.length > 0) phonesByUser.set(userId, phones)
    else phonesByUser.delete(userId)
  }

  function serve(socket) {
    const phone = {
      session: null,
      send: message => socket.send(JSON.stringify(message)),
      signOut: () => socket.close(SESSION_ENDED)
    }

    async function signIn(bearer) {
      const session = await findSession(bearer)
      if (!session) return phone.signOut()
      if (phone.session || socket.readyState !== socket.OPEN) return

      const { userId } = session
      phone.session = session
      setPhonesOf(userId, [...phonesOf(userId), phone])
      socket.on('close', () =>
        setPhonesOf(
          userId,
          phonesOf(userId).filter(each => each !== phone)
        )
      )

      // Only from now on do pongs count, so a socket that never signs in is dropped as silent.
      silentSockets.delete(socket)
      socket.on('pong', () => silentSockets.delete(socket))

      phone.send({ token: session.id })
      await onConnect(phone)
    }

    async function receive(data) {
      const { bearer, confirm, ping } = parseMessage(data)
      if (!phone.session) await signIn(bearer ?? '')
      else if (confirm) await onConfirm(phone, confirm)
      else if (ping) phone.send({ pong: true })
    }

    function drop(error) {
      log.warn({ err: error }, 'Push socket dropped')
      socket.terminate()
    }

    socket.on('message', data => receive(data).catch(drop))
    socket.on('error', drop)
  }

  function beat() {
    for (const socket of server.clients) {
      if (silentSockets.has(socket)) socket.terminate()
      else socket.ping()
      silentSockets.add(socket)
    }
  }

  server.on('connection', serve)
  const heartbeat = setInterval(beat, HEARTBEAT_MS)

  return {
    phonesOf,
    allPhones: () => [...phonesByUser.values()].flat(),
    close() {
      clearInterval(heartbeat)
      server.close()
      for (const socket of server.clients) socket.terminate()
    }
  }
}

// A parsing error would quote the text, which may hold a token, so it must not reach the log.
function parseMessage(data) {
  try {
    return phoneMessage.parse(JSON.parse(data))
  } catch {
    return {}
  }
}
