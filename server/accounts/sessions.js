import { hash, randomBytes } from 'node:crypto'

import { deleteSession, insertSession, selectSession } from './queries.js'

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
}

function hashToken(token) {
  return hash('sha256', token, 'buffer')
}
