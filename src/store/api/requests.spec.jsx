import { screen, waitFor } from '@testing-library/react-native'

import {
  happen,
  launchApp,
  passTime,
  passTimeUntil,
  press,
  server,
  waitForAnswers,
  waitUntilGone
} from '../../../dev/testing/app'
import { openAlertAs, openBeaconAs } from '../../../dev/testing/app/scenes'
import { addCrew } from '../../../dev/testing/crew'
import { SECOND_MS } from '../../../rules/time'

describe('a request', () => {
  it('is tried again a second after a 5xx', async () => {
    const { wearer } = await addCrew(server)
    server.answer('GET /beacons', 503, {})
    await waitForAnswers(await launchApp(wearer))
    server.restore('GET /beacons')

    await passTime(SECOND_MS)

    expect(await screen.findByText('Kite bracelet')).toBeOnTheScreen()
  })

  it('leaves a banner over the cached beacons while it alone keeps failing', async () => {
    await openBeaconAs('wearer')
    server.answer('GET /beacons', 503, {})
    await passTime(30 * SECOND_MS)
    await passTimeUntil(() => expect(server.requestsTo('GET /beacons').length).toBeGreaterThan(5))

    await press('People')

    await screen.findByText('Referents · 1 of 3')
    expect(await screen.findByText(/last updated at 13:00/)).toBeOnTheScreen()
  })

  it('gives up on a server that hangs for 10 s', async () => {
    server.hang('GET /beacons')
    await launchApp(server.addAccount())
    await waitFor(() => expect(server.requestsTo('GET /beacons')).toHaveLength(1))

    await passTime(10 * SECOND_MS)

    expect(await screen.findByText('Could not load')).toBeOnTheScreen()
  })

  it('carries the same Idempotency-Key at each attempt of a write', async () => {
    const { alertPath } = await openAlertAs('referent')
    const route = `POST ${alertPath}/ack`
    server.answer(route, 500, {})

    await press('Acknowledge')
    await passTimeUntil(() => expect(server.requestsTo(route).length).toBeGreaterThan(1))

    const [first, second] = server
      .requestsTo(route)
      .map(({ headers }) => headers['idempotency-key'])
    expect(first).toEqual(expect.any(String))
    expect(second).toBe(first)
  })

  it('shows the message of a 4xx, and is not tried again', async () => {
    const { alertPath } = await openAlertAs('referent')
    const route = `POST ${alertPath}/ack`
    server.answer(route, 409, { message: 'Not now: try later.' })

    await press('Acknowledge')

    expect(await screen.findByText(/Not now: try later\./)).toBeOnTheScreen()
    expect(server.requestsTo(route)).toHaveLength(1)
  })

  it('signs the user out at a 401', async () => {
    const { phone } = await openBeaconAs('wearer')
    server.answer('GET /beacons', 401, { message: 'Please sign in again' })

    await passTime(30 * SECOND_MS)

    await screen.findByText(/Keep watch over/)
    expect(await phone.keychain.read()).toBeNull()
  })

  it('is sent, and clears Offline, although NetInfo says that there is no network', async () => {
    const { phone } = await openAlertAs('referent')
    await happen(phone.connection.claimOffline)
    expect(screen.getByText('Offline')).toBeOnTheScreen()

    await press('Acknowledge')

    await screen.findByText(/Acknowledged by you/)
    expect(screen.queryByText('Offline')).not.toBeOnTheScreen()
  })

  it('is made as soon as the network returns', async () => {
    const { phone } = await openBeaconAs('wearer')
    await happen(() => phone.connection.setOnline(false))
    expect(screen.getByText('Offline')).toBeOnTheScreen()

    await happen(() => phone.connection.setOnline(true))

    await waitUntilGone('Offline')
  })
})
