import { Router } from 'express'

import { parseInput } from '../../rules/inputs/parseInput.js'
import { inviteInput } from '../../rules/inputs/people.js'
import { beaconCaller, parseId } from '../ids.js'
import { answerInvitation, readInvitations } from './invitations.js'
import { invite } from './invite.js'
import { readMembers, removeMember } from './members.js'

export function peopleRoutes(context) {
  const router = Router()

  router.get('/beacons/:beaconId/members', async (request, response) => {
    response.json(await readMembers(context, beaconCaller(request)))
  })

  router.delete('/beacons/:beaconId/members/:membershipId', async (request, response) => {
    await removeMember(context, beaconCaller(request), request.params.membershipId)
    response.status(204).end()
  })

  router.post('/beacons/:beaconId/invites', async (request, response) => {
    const invitation = parseInput(inviteInput, request.body)
    response.json(await invite(context, beaconCaller(request), invitation))
  })

  router.get('/invites', async (request, response) => {
    response.json(await readInvitations(context, request.session.userId))
  })

  router.post('/invites/:membershipId/accept', async (request, response) => {
    response.json(await answerInvitation(context, invitee(request), 'active'))
  })

  router.post('/invites/:membershipId/decline', async (request, response) => {
    response.json(await answerInvitation(context, invitee(request), 'declined'))
  })

  return router
}

function invitee(request) {
  return {
    userId: request.session.userId,
    membershipId: parseId(request.params.membershipId, 'Invitation not found')
  }
}
