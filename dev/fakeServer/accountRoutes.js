import { randomUUID } from 'node:crypto'

import { Router } from 'express'

import { parseProfileChanges, pushTokenInput, signInInput } from '../../rules/inputs/accounts.js'
import { parseInput } from '../../rules/inputs/parseInput.js'
import { Refusal } from '../../rules/Refusal.js'
import { newUser } from './records.js'

export function openSession(records, user) {
  const token = randomUUID()
  records.sessions.push({ token, user })
  return token
}

/** Also sets `request.user` for the routes that come after. */
export function accountRoutes(records) {
  const router = Router()

  router.post('/auth/social', (request, response) => {
    const { idToken } = parseInput(signInInput, request.body)
    const claims = records.idTokens.find(issued => issued.idToken === idToken)
    if (!claims) throw new Refusal(401, 'The sign-in was not accepted')

    let user = records.users.find(({ subject }) => subject === claims.sub)
    if (!user) {
      const email = claims.email_verified ? claims.email : null
      user = newUser({ subject: claims.sub, displayName: claims.name ?? null, email })
      records.users.push(user)
    }
    response.json({ token: openSession(records, user), user })
  })

  router.use((request, response, next) => {
    const bearer = request.get('Authorization')
    request.user = records.sessions.find(({ token }) => bearer === `Bearer ${token}`)?.user
    if (!request.user) throw new Refusal(401, 'Please sign in again')
    next()
  })

  router.get('/me', (request, response) => response.json(request.user))

  router.put('/me', (request, response) => {
    const { user } = request
    const { email, ...changes } = parseProfileChanges(request.body)
    if (email) user.pendingEmail = email === user.email ? null : email
    response.json(Object.assign(user, changes))
  })

  router.put('/me/push-token', (request, response) => {
    parseInput(pushTokenInput, request.body)
    response.status(204).end()
  })

  return router
}
