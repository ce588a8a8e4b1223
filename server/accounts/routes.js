import { Router } from 'express'

import { signInInput } from '../../rules/inputs/accounts.js'
import { parseInput } from '../../rules/inputs/parseInput.js'
import { Refusal } from '../../rules/Refusal.js'
import { readProfile } from './profile.js'
import { closeSession, findSession } from './sessions.js'
import { signIn } from './signIn.js'

export function signInRoutes(context) {
  const router = Router()

  router.post('/auth/social', async (request, response) => {
    response.json(await signIn(context, parseInput(signInInput, request.body)))
  })

  return router
}

/** Sets `request.session` from the Bearer token. */
export function requireSession(context) {
  return async (request, response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1]
    request.session = token && (await findSession(context, token))
    if (!request.session) throw new Refusal(401, 'Please sign in again')
    next()
  }
}

export function accountRoutes(context) {
  const router = Router()

  router.post('/auth/sign-out', async (request, response) => {
    await closeSession(context, request.session)
    response.status(204).end()
  })

  router.get('/me', async (request, response) => {
    response.json(await readProfile(context, request.session.userId))
  })

  return router
}
