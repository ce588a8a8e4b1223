import { hash, randomBytes } from 'node:crypto'

import { sendSignal } from '../db/signals.js'
import {
  deletePushToken,
  deleteSession,
  insertSession,
  selectSession,
  upsertPushToken
} from './queries.js'

const TOKEN_BYTES = 32

/** Returns the session's token. It never expires, so that nobody is signed out in an emergency. */
export async function openSession({ db }, userId) {
  const token = randomBytes(TOKEN_BYTES).toString('base64url')
  await insertSession(db, { userId, tokenHash: hashToken(token) })
  return token
}

export function findSession({ db }, token) {
  return selectSession(db, hashToken(token))
}

export async function closeSession({ db }, session) {
  await deleteSession(db, session.id)
  await sendSignal(db, 'signOut', session.userId)
}

/** Records that this phone shows notifications. Its socket gets pushes with or without this. */
export async function savePushToken({ db }, session, pushToken) {
  await upsertPushToken(db, { sessionId: session.id, ...pushToken })
}

export async function removePushToken({ db }, session) {
  await deletePushToken(db, session.id)
}

function hashToken(token) {
  return hash('sha256', token, 'buffer')
}
