import { screen, waitFor } from '@testing-library/react-native'

import { createStorage } from '../../../dev/standIns/storage'
import { launchApp, passTime, press, relaunchApp, server } from '../../../dev/testing/app'
import { openAlertAs, openBeaconAs } from '../../../dev/testing/app/scenes'
import { addCrew } from '../../../dev/testing/crew'
import { at, fixAt } from '../../../dev/testing/examples'
import { SECOND_MS } from '../../../rules/time'

const LATITUDE = '47.5214'

function stored(phone) {
  return Object.values(phone.storage.items).join()
}

async function relaunchOffline(phone, storedText = LATITUDE) {
  await waitFor(() => expect(stored(phone)).toContain(storedText))
  phone.connection.setOnline(false)
  server.clock.set(at('12:10'))
  await relaunchApp(phone)
}

describe('a cold start with no network', () => {
  it('shows the cached beacons under the time of the last update', async () => {
    const { phone } = await openBeaconAs('wearer')

    await relaunchOffline(phone)

    expect(await screen.findByText('Offline · last updated at 13:00')).toBeOnTheScreen()
    expect(screen.getByText('Kite bracelet')).toBeOnTheScreen()
  })

  it('shows the cached track', async () => {
    const fixes = [fixAt('11:50', { lat: 47.5111 }), fixAt('11:55')]
    const { phone } = await openBeaconAs('wearer', { report: { fixes } })
    await relaunchOffline(phone, '47.5111')

    await press(/Kite bracelet/)

    expect((await screen.findByTestId('map')).props.lines[0].points).toHaveLength(2)
  })

  it('opens an alert that was only seen on Home', async () => {
    const { beacon, referent } = await addCrew(server)
    await beacon.press({ fixes: [fixAt('11:57')] })
    await relaunchOffline(await launchApp(referent))

    await press(/Kite bracelet/)

    expect(await screen.findByText(/^47° 31\.284′ N/)).toBeOnTheScreen()
  })

  it('offers both calls on Home', async () => {
    const { phone } = await openBeaconAs('wearer')

    await relaunchOffline(phone)

    expect(await screen.findByRole('button', { name: 'Call 196' })).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Call 112' })).toBeOnTheScreen()
  })
})

describe('the cache', () => {
  const version = JSON.stringify({ version: 1 })
  const corruptions = {
    'is cut short': '{"beacons":"[{\\"id',
    'has the wrong shape': JSON.stringify({ beacons: '[{"id":1}]', _persist: version }),
    'lacks a part': JSON.stringify({ beacons: '[]', tracksByBeacon: 'null', _persist: version })
  }

  it.each(Object.keys(corruptions))('does not stop the app when it %s', async corruption => {
    // redux-persist reports what it could not read.
    jest.spyOn(console, 'log').mockImplementation()
    jest.spyOn(console, 'error').mockImplementation()
    const { wearer } = await addCrew(server)
    const storage = createStorage({ 'persist:cache': corruptions[corruption] })

    await launchApp(wearer, { storage })

    expect(await screen.findByText('Kite bracelet')).toBeOnTheScreen()
  })

  it('says that old data is being updated until the server answers', async () => {
    const { phone } = await openBeaconAs('wearer')
    await waitFor(() => expect(stored(phone)).toContain(LATITUDE))
    server.hang('GET /beacons')
    server.clock.set(at('12:10'))

    await relaunchApp(phone)

    expect(await screen.findByText('Updating · last updated at 13:00')).toBeOnTheScreen()
  })

  it('drops the positions that a referent saw once the alert closes', async () => {
    const { phone, wearer, alertPath } = await openAlertAs('referent')
    await waitFor(() => expect(stored(phone)).toContain(LATITUDE))
    await wearer.post(`${alertPath}/close`, { reason: 'falseAlarm' })

    await passTime(30 * SECOND_MS)

    await waitFor(() => expect(stored(phone)).not.toContain(LATITUDE))
  })

  it('is cleared when the session ends', async () => {
    const { phone } = await openBeaconAs('wearer')
    await waitFor(() => expect(stored(phone)).toContain('Kite bracelet'))
    server.answer('GET /beacons', 401, {})

    await passTime(30 * SECOND_MS)

    await waitFor(() => expect(stored(phone)).not.toContain('Kite bracelet'))
  })
})
