import { SECOND_MS } from '../../rules/time.js'
import { selectLiveSessions } from '../accounts/queries.js'
import { findSession } from '../accounts/sessions.js'
import { openPushSocket } from '../gateways/pushSocket.js'
import { selectActiveUsers } from '../people/queries.js'
import { writePush } from './messages/push.js'
import { confirmPush, selectMessage, selectUnconfirmedPushes } from './queries.js'

const RETRY_MS = 5 * SECOND_MS

/**
 * Sends the phones connected to this process every push that they have not confirmed: when they
 * connect, when an alert has news, and every 5 s.
 */
export function startPushing(context, { httpServer, signals }) {
  const { db, log } = context
  const logFailure = error => log.error({ err: error }, 'Pushing failed')

  const socket = openPushSocket({
    httpServer,
    log,
    findSession: token => findSession(context, token),
    onConnect: phone => sendUnconfirmed([phone]),
    onConfirm: ({ session }, deliveryId) => confirmPush(db, { deliveryId, session })
  })

  /** Resolves with the phones that had a push coming. */
  async function sendUnconfirmed(phones) {
    if (phones.length === 0) return []
    const sessions = phones.map(phone => phone.session)
    const pushes = await selectUnconfirmedPushes(db, { sessions, now: context.now() })

    for (const { deliveryId, sessionIndex } of pushes) {
      const message = await selectMessage(db, deliveryId)
      if (message) phones[sessionIndex].send(writePush(message, context.now()))
    }
    return pushes.map(({ sessionIndex }) => phones[sessionIndex])
  }

  async function passOnNews(alert) {
    const members = await selectActiveUsers(db, alert.beaconId)
    const phones = members.flatMap(({ userId }) => socket.phonesOf(userId))
    const withPush = await sendUnconfirmed(phones)
    const others = phones.filter(phone => !withPush.includes(phone))
    for (const phone of others) phone.send({ ...alert, event: 'updated' })
  }

  async function dropSignedOut(phones) {
    if (phones.length === 0) return
    const sessionIds = phones.map(phone => phone.session.id)
    const live = await selectLiveSessions(db, sessionIds)
    const liveIds = new Set(live.map(session => session.id))
    for (const phone of phones.filter(({ session }) => !liveIds.has(session.id))) phone.signOut()
  }

  async function sweep() {
    await dropSignedOut(socket.allPhones())
    await sendUnconfirmed(socket.allPhones())
  }

  signals.on('alert', alert => passOnNews(alert).catch(logFailure))
  signals.on('signOut', userId => dropSignedOut(socket.phonesOf(userId)).catch(logFailure))
  const sweeper = setInterval(() => sweep().catch(logFailure), RETRY_MS)

  return {
    stop() {
      clearInterval(sweeper)
      socket.close()
    }
  }
}
