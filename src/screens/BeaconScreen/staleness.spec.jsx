import { screen } from '@testing-library/react-native'

import { createManualClock } from '../../../dev/standIns/manualClock'
import { happen, launchApp, passTime, press, server, waitUntilGone } from '../../../dev/testing/app'
import { openAlertAs, openBeaconAs } from '../../../dev/testing/app/scenes'
import { addCrew } from '../../../dev/testing/crew'
import { at, fixAt } from '../../../dev/testing/examples'
import { MINUTE_MS, SECOND_MS } from '../../../rules/time'

const STALE = 'No recent position – beacon may be out of coverage or off'

describe('a stale position', () => {
  it('acceptance check 11: is warned of when the fix is 45 min old at a 20-min interval', async () => {
    await openBeaconAs('wearer', { report: { gpsIntervalMin: 20, fixes: [fixAt('11:15')] } })

    expect(screen.getByText(STALE)).toBeOnTheScreen()
    expect(screen.getByText('Last known position, 12:15')).toBeOnTheScreen()
  })

  it('shows by itself as time passes, without any answer', async () => {
    await openBeaconAs('wearer', { report: { gpsIntervalMin: 5, fixes: [fixAt('11:55')] } })
    expect(screen.queryByText(STALE)).not.toBeOnTheScreen()
    server.hang('GET /beacons')

    await passTime(6 * MINUTE_MS)

    expect(screen.getByText(STALE)).toBeOnTheScreen()
  })

  it('shows at once on return to the foreground after 45 minutes', async () => {
    const { phone } = await openBeaconAs('wearer')
    await happen(phone.appState.goToBackground)
    server.hang('GET /beacons')
    server.clock.set(at('12:45'))

    await happen(phone.appState.returnToForeground)

    expect(screen.getByText(STALE)).toBeOnTheScreen()
  })

  it('clears at the next fix', async () => {
    const { beacon } = await openBeaconAs('wearer', { report: { fixes: [fixAt('11:00')] } })
    await beacon.report({ fixes: [fixAt('11:58')], transport: 'sms' })

    await passTime(30 * SECOND_MS)

    await waitUntilGone(STALE)
    expect(screen.getByText('2 min ago, by SMS')).toBeOnTheScreen()
  })

  it('goes by the reported interval, not a pending one', async () => {
    const settings = { gpsIntervalMin: 20 }

    await openBeaconAs('wearer', {
      settings,
      report: { gpsIntervalMin: 5, fixes: [fixAt('11:45')] }
    })

    expect(screen.getByText(STALE)).toBeOnTheScreen()
  })

  it('goes by the time of the server when the phone is an hour slow', async () => {
    const services = { clock: createManualClock(at('11:00')) }

    await openBeaconAs('wearer', { services, report: { fixes: [fixAt('11:15')] } })

    expect(screen.getByText('45 min ago, by data')).toBeOnTheScreen()
  })

  it('is marked on Home', async () => {
    const { beacon, referent } = await addCrew(server)
    await beacon.report({ fixes: [fixAt('11:00')] })

    await launchApp(referent)

    expect(await screen.findByText(STALE)).toBeOnTheScreen()
  })

  it('is marked on the Alert screen', async () => {
    await openAlertAs('referent', { report: { fixes: [fixAt('11:00')] } })

    expect(screen.getByText(/^Last known position, 12:00 · 1 h ago/)).toBeOnTheScreen()
  })

  it('is not claimed of a beacon that has sent no fix yet', async () => {
    const { wearer } = await addCrew(server)
    await launchApp(wearer)

    await press(/Kite bracelet/)

    expect(await screen.findByRole('heading', { name: 'No position yet' })).toBeOnTheScreen()
    expect(screen.queryByText(STALE)).not.toBeOnTheScreen()
  })
})
