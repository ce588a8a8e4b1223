import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import sharp from 'sharp'

import { addCrew, membershipPath } from '../dev/testing/crew.js'
import { NOON } from '../dev/testing/examples.js'
import { serverForSpecs } from '../dev/testing/serverForSpecs.js'
import { createApp } from './app.js'

const CALLERS = ['owner', 'wearer', 'referent', 'invited', 'removed', 'stranger', 'signedOut']

// What each caller gets. Sharing is for alerts only, the alert is closed, the photo is the wearer's,
// the membership under /members is the referent's, and the one under /invites is the invited person's.
// prettier-ignore
const ACCESS = {
  //                                                  own  wear ref  inv  rem  str  out
  'POST /auth/sign-out':                             [204, 204, 204, 204, 204, 204, 401],
  'GET /me':                                         [200, 200, 200, 200, 200, 200, 401],
  'PUT /me':                                         [200, 200, 200, 200, 200, 200, 401],
  'DELETE /me':                                      [409, 204, 204, 204, 204, 204, 401],
  'POST /me/email-confirmation':                     [400, 400, 400, 400, 400, 400, 401],
  'PUT /me/photo':                                   [200, 200, 200, 200, 200, 200, 401],
  'DELETE /me/photo':                                [200, 200, 200, 200, 200, 200, 401],
  'PUT /me/push-token':                              [204, 204, 204, 204, 204, 204, 401],
  'DELETE /me/push-token':                           [204, 204, 204, 204, 204, 204, 401],
  'GET /photos/:photoId':                            [200, 200, 200, 404, 404, 404, 401],
  'GET /beacons':                                    [200, 200, 200, 200, 200, 200, 401],
  'POST /beacons/link':                              [200, 409, 409, 409, 409, 409, 401],
  'PATCH /beacons/:beaconId':                        [200, 403, 403, 404, 404, 404, 401],
  'DELETE /beacons/:beaconId':                       [204, 403, 403, 404, 404, 404, 401],
  'POST /beacons/:beaconId/transfer':                [204, 403, 403, 404, 404, 404, 401],
  'PUT /beacons/:beaconId/settings':                 [200, 200, 200, 404, 404, 404, 401],
  'GET /beacons/:beaconId/fixes':                    [200, 200, 403, 404, 404, 404, 401],
  'GET /beacons/:beaconId/alerts':                   [200, 200, 200, 404, 404, 404, 401],
  'GET /beacons/:beaconId/members':                  [200, 200, 200, 404, 404, 404, 401],
  'DELETE /beacons/:beaconId/members/:membershipId': [204, 403, 204, 404, 404, 404, 401],
  'POST /beacons/:beaconId/invites':                 [200, 403, 403, 404, 404, 404, 401],
  'GET /beacons/:beaconId/channel-prefs':            [403, 403, 200, 404, 404, 404, 401],
  'PUT /beacons/:beaconId/channel-prefs':            [403, 403, 200, 404, 404, 404, 401],
  'GET /invites':                                    [200, 200, 200, 200, 200, 200, 401],
  'POST /invites/:membershipId/accept':              [404, 404, 404, 200, 404, 404, 401],
  'POST /invites/:membershipId/decline':             [404, 404, 404, 200, 404, 404, 401],
  'GET /alerts/:alertId':                            [200, 200, 200, 404, 404, 404, 401],
  'POST /alerts/:alertId/ack':                       [403, 403, 200, 404, 404, 404, 401],
  'POST /alerts/:alertId/close':                     [200, 200, 200, 404, 404, 404, 401],
  'POST /alerts/:alertId/rescue-handoff':            [200, 200, 200, 404, 404, 404, 401]
}

const ROUTES_WITHOUT_SESSION = [
  'POST /auth/social',
  'POST /ingest/data',
  'POST /ingest/sms',
  'GET /health'
]

describe('access', async () => {
  const server = await serverForSpecs()
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .png()
    .toBuffer()

  async function setScene() {
    const crew = await addCrew(server)
    const { owner, wearer, beacon } = crew
    const invite = ({ email }) => owner.post(`${beacon.path}/invites`, { email, role: 'referent' })

    const invited = await server.addAccount()
    const { body: invitation } = await invite(invited)

    const removed = await server.addAccount()
    const { body: former } = await invite(removed)
    await removed.post(`/invites/${former.id}/accept`)
    const alert = await beacon.press()
    await owner.post(`/alerts/${alert.id}/close`, { reason: 'other' })
    await owner.delete(`${beacon.path}/members/${former.id}`)

    const { photoUrl } = (await wearer.put('/me/photo', photo)).body
    const outsiders = {
      invited,
      removed,
      stranger: await server.addAccount(),
      signedOut: server.signedOut
    }
    return { ...crew, ...outsiders, invitation, alert, photoUrl }
  }

  async function pathIn(scene, pattern) {
    return pattern
      .replace('/beacons/:beaconId/members/:membershipId', await membershipPath(scene, 'referent'))
      .replace('/photos/:photoId', scene.photoUrl)
      .replace(':beaconId', scene.beacon.id)
      .replace(':membershipId', scene.invitation.id)
      .replace(':alertId', scene.alert.id)
  }

  function bodyIn({ beacon, wearer, stranger }, route) {
    const bodies = {
      'PUT /me': { gearNote: 'Blue sail' },
      'PUT /me/photo': photo,
      'PUT /me/push-token': { token: 'abc', platform: 'android' },
      'PUT /beacons/:beaconId/channel-prefs': [{ alertType: 'zone', sms: false }],
      'POST /me/email-confirmation': { code: '000000' },
      'POST /beacons/link': { serial: beacon.serial, code: beacon.code },
      'PATCH /beacons/:beaconId': { name: 'Dinghy' },
      'POST /beacons/:beaconId/transfer': { userId: wearer.id },
      'PUT /beacons/:beaconId/settings': { gpsIntervalMin: 5 },
      'POST /beacons/:beaconId/invites': { email: stranger.email, role: 'referent' },
      'POST /alerts/:alertId/close': { reason: 'rescued' },
      'POST /alerts/:alertId/rescue-handoff': { handoffAt: NOON }
    }
    return bodies[route]
  }

  async function statusFor(caller, route) {
    const scene = await setScene()
    const [method, pattern] = route.split(' ')
    const response = await scene[caller].call(
      method,
      await pathIn(scene, pattern),
      bodyIn(scene, route)
    )
    return response.status
  }

  for (const [route, expected] of Object.entries(ACCESS)) {
    it(`to ${route} depends on who calls`, async () => {
      const statuses = await Promise.all(CALLERS.map(caller => statusFor(caller, route)))

      assert.deepEqual(statuses, expected)
    })
  }

  it('is listed here for every route', () => {
    const routers = createApp(server.context).router.stack.map(layer => layer.handle)
    const routes = routers.flatMap(router => router.stack ?? []).map(layer => layer.route)
    const served = routes.map(
      ({ methods, path }) => `${Object.keys(methods)[0].toUpperCase()} ${path}`
    )

    assert.deepEqual(served.sort(), [...Object.keys(ACCESS), ...ROUTES_WITHOUT_SESSION].sort())
  })
})
