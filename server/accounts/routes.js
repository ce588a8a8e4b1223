import express, { Router } from 'express'

import {
  emailCodeInput,
  parseProfileChanges,
  pushTokenInput,
  signInInput
} from '../../rules/inputs/accounts.js'
import { parseInput } from '../../rules/inputs/parseInput.js'
import { Refusal } from '../../rules/Refusal.js'
import { parseId } from '../ids.js'
import { deleteAccount } from './deleteAccount.js'
import { confirmEmailChange } from './emailChange.js'
import { readPhoto, removePhoto, savePhoto } from './photos.js'
import { readProfile, saveProfile } from './profile.js'
import { closeSession, findSession, removePushToken, savePushToken } from './sessions.js'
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

  router.put('/me', async (request, response) => {
    const changes = parseProfileChanges(request.body)
    response.json(await saveProfile(context, request.session.userId, changes))
  })

  router.delete('/me', async (request, response) => {
    await deleteAccount(context, request.session.userId)
    response.status(204).end()
  })

  router.post('/me/email-confirmation', async (request, response) => {
    const { code } = parseInput(emailCodeInput, request.body)
    await confirmEmailChange(context, request.session.userId, code)
    response.json(await readProfile(context, request.session.userId))
  })

  router.put('/me/push-token', async (request, response) => {
    await savePushToken(context, request.session, parseInput(pushTokenInput, request.body))
    response.status(204).end()
  })

  router.delete('/me/push-token', async (request, response) => {
    await removePushToken(context, request.session)
    response.status(204).end()
  })

  const photoBody = express.raw({ type: () => true, limit: '10mb' })
  router.put('/me/photo', photoBody, async (request, response) => {
    // Given parsed JSON, sharp would take it for options or for the path of a file.
    if (!Buffer.isBuffer(request.body)) throw new Refusal(400, 'Missing photo')
    await savePhoto(context, request.session.userId, request.body)
    response.json(await readProfile(context, request.session.userId))
  })

  router.delete('/me/photo', async (request, response) => {
    await removePhoto(context, request.session.userId)
    response.json(await readProfile(context, request.session.userId))
  })

  router.get('/photos/:photoId', async (request, response) => {
    const photoId = parseId(request.params.photoId, 'Photo not found')
    const jpeg = await readPhoto(context, { photoId, userId: request.session.userId })
    response.type('jpeg').send(jpeg)
  })

  return router
}
