import { SECOND_MS } from '../../rules/time.js'
import { selectLiveSessions } from '../accounts/queries.js'
import { findSession } from '../accounts/sessions.js'
import { openPushSocket } from '../gateways/pushSocket.js'
import { selectActiveUsers } from '../people/queries.js'
import { writePush } from './messages/push.js'
import { confirmPush, selectUnconfirmedPushes } from './queries.js'
import { CLOSING_NOTICE_LIFE_MS } from './sendDelivery.js'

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

  /** A phone that has no push coming gets `otherwise`, if that is given. */
  async function sendUnconfirmed(phones, otherwise) {
    if (phones.length === 0) return
    const now = context.now()
    const pushes = await selectUnconfirmedPushes(db, {
      sessionIds: phones.map(phone => phone.session.id),
      closedSince: new Date(now - CLOSING_NOTICE_LIFE_MS)
    })

    for (const phone of phones) {
      const own = pushes.filter(push => push.sessionId === phone.session.id)
      for (const push of own) phone.send(writePush(push, now))
      if (own.length === 0 && otherwise) phone.send(otherwise)
    }
  }

  async function passOnNews(alert) {
    const members = await selectActiveUsers(db, alert.beaconId)
    const phones = members.flatMap(({ userId }) => socket.phonesOf(userId))
    await sendUnconfirmed(phones, { ...alert, event: 'updated' })
  }

  async function dropSignedOut(phones) {
    if (phones.length === 0) return
    const live = await selectLiveSessions(
      db,
      phones.map(phone => phone.session.id)
    )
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
