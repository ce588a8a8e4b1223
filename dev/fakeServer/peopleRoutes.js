import { Router } from 'express'

import { changePrefs, checkHasChannels } from '../../rules/channels.js'
import { parseInput } from '../../rules/inputs/parseInput.js'
import { channelPrefsInput, inviteInput } from '../../rules/inputs/people.js'
import { Refusal } from '../../rules/Refusal.js'
import { checkHasFreeSlot, checkIsOwner, slotHolders } from '../../rules/roles.js'
import { addMember, findBeacon, holderOf, referentsOf, rolesOf } from './records.js'

export function peopleRoutes(records, now) {
  const router = Router()

  router.get('/beacons/:beaconId/members', (request, response) => {
    const beacon = findBeacon(records, request)
    response.json(beacon.members.map(member => viewOfMember(beacon, member)))
  })

  router.post('/beacons/:beaconId/invites', (request, response) => {
    const { email, isSelf, role } = parseInput(inviteInput, request.body)
    const beacon = findBeacon(records, request)
    checkIsOwner(rolesOf(beacon, request.user))
    const user = isSelf ? request.user : records.users.find(each => each.email === email)
    if (!user) throw new Refusal(404, 'No account with this e-mail')

    let member = slotHolders(beacon.members, role).find(holder => holder.user === user)
    if (!member) {
      checkHasFreeSlot(beacon.members, role)
      const status = user === request.user ? 'active' : 'invited'
      member = addMember(beacon, { user, role, status, now: now() })
    }
    response.json(viewOfMember(beacon, member))
  })

  router.get('/invites', (request, response) => {
    const members = records.beacons.flatMap(beacon =>
      beacon.members.map(member => viewOfMember(beacon, member))
    )
    response.json(
      members.filter(({ userId, status }) => userId === request.user.id && status === 'invited')
    )
  })

  function findReferent(request) {
    const beacon = findBeacon(records, request)
    checkHasChannels(rolesOf(beacon, request.user))
    return referentsOf(beacon).find(({ user }) => user === request.user)
  }

  router.get('/beacons/:beaconId/channel-prefs', (request, response) => {
    response.json(findReferent(request).prefs)
  })

  router.put('/beacons/:beaconId/channel-prefs', (request, response) => {
    const referent = findReferent(request)
    referent.prefs = changePrefs(referent.prefs, parseInput(channelPrefsInput, request.body))
    response.json(referent.prefs)
  })

  return router
}

function viewOfMember(beacon, { user, ...membership }) {
  const { id: userId, displayName, email, photoUrl } = user
  return {
    ...membership,
    userId,
    displayName,
    email,
    photoUrl,
    beaconId: beacon.id,
    beaconName: beacon.name,
    ownerName: holderOf(beacon, 'owner').displayName
  }
}
