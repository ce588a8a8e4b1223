import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { RefreshControl } from 'react-native'

import { happen, passTime, press, server, waitForAnswers } from '../../../dev/testing/app'
import { openBeaconAs } from '../../../dev/testing/app/scenes'
import { fixAt } from '../../../dev/testing/examples'
import { MINUTE_MS, SECOND_MS } from '../../../rules/time'

const NEW_POSITION = /^47° 36\.000′ N/

async function openThenMove() {
  const scene = await openBeaconAs('wearer')
  await scene.beacon.report({ fixes: [fixAt('12:00', { lat: 47.6 })] })
  return scene
}

function map() {
  return screen.getByTestId('map').props
}

describe('a beacon on screen', () => {
  it('is refreshed every 30 s', async () => {
    await openThenMove()

    await passTime(30 * SECOND_MS)

    expect(await screen.findByText(NEW_POSITION)).toBeOnTheScreen()
  })

  it('is not polled in the background', async () => {
    const { phone } = await openThenMove()
    await happen(phone.appState.goToBackground)
    const fetch = jest.spyOn(phone.connection, 'fetch')

    await passTime(5 * MINUTE_MS)

    expect(fetch).not.toHaveBeenCalled()
  })

  it('is refreshed on return to the foreground', async () => {
    const { phone } = await openThenMove()
    await happen(phone.appState.goToBackground)

    await happen(phone.appState.returnToForeground)

    expect(await screen.findByText(NEW_POSITION)).toBeOnTheScreen()
  })

  it('is refreshed by a push', async () => {
    const { phone, beacon } = await openThenMove()

    await happen(() => phone.push.receive({ beaconId: beacon.id, event: 'updated' }))

    expect(await screen.findByText(NEW_POSITION)).toBeOnTheScreen()
  })

  it('is refreshed by a push while another request hangs', async () => {
    const { phone, beacon } = await openBeaconAs('wearer')
    server.hang(`GET ${beacon.path}/fixes`)
    await beacon.report({ batteryPct: 50 })
    await passTime(30 * SECOND_MS)
    await screen.findByText('50%')
    await beacon.press()

    await happen(() => phone.push.receive({ beaconId: beacon.id, event: 'updated' }))

    expect(await screen.findByText(/^Manual alert/)).toBeOnTheScreen()
  })

  it('is refreshed again when a push comes while an older answer is on its way', async () => {
    const { phone, beacon } = await openBeaconAs('wearer')
    const fetch = jest.spyOn(phone.connection, 'fetch')
    const push = () => happen(() => phone.push.receive({ beaconId: beacon.id, event: 'updated' }))
    const listRequests = () => fetch.mock.calls.filter(([url]) => url.endsWith('/beacons'))

    await push()
    await push()

    await waitFor(() => expect(listRequests()).toHaveLength(2))
  })

  it('does not redraw the map for a poll with no news, or for a tick', async () => {
    const { phone } = await openBeaconAs('wearer')
    const { lines } = map()

    await passTime(MINUTE_MS)
    await waitForAnswers(phone)

    expect(screen.getByText('4 min ago, by data')).toBeOnTheScreen()
    expect(map().lines).toBe(lines)
  })

  it('is refreshed by a pull', async () => {
    await openThenMove()

    await happen(() => fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh'))

    expect(await screen.findByText(NEW_POSITION)).toBeOnTheScreen()
  })

  it('does not move a map that the user has panned', async () => {
    await openThenMove()
    await happen(map().onUserMove)

    await passTime(30 * SECOND_MS)

    await waitFor(() => expect(map().marker.lat).toBe(47.6))
    expect(map().frame).toBeNull()
  })

  it('has a button that recentres a panned map', async () => {
    await openBeaconAs('wearer', { report: { fixes: [fixAt('11:57', { lat: 47.52 })] } })
    await happen(map().onUserMove)

    await press('Recentre the map')

    expect(map().frame.lat).toBeCloseTo(47.52)
  })
})
