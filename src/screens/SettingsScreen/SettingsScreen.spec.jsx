import { fireEvent, screen } from '@testing-library/react-native'

import { happen, passTime, press, requestTo, waitForAnswers } from '../../../dev/testing/app'
import { openBeaconAs } from '../../../dev/testing/app/scenes'
import { fixAt, ZONE_CENTRE } from '../../../dev/testing/examples'
import { SECOND_MS } from '../../../rules/time'

async function openSettingsAs(role) {
  const scene = await openBeaconAs(role)
  await press('Settings')
  await screen.findByText('Report every')
  await waitForAnswers(scene.phone)
  return { ...scene, saveRoute: `PUT ${scene.beacon.path}/settings` }
}

function slideIntervalToEnd() {
  const slider = screen.getByTestId('Interval', { includeHiddenElements: true })
  return happen(() => fireEvent(slider, 'valueChange', 3))
}

function map() {
  return screen.getByTestId('map').props
}

describe('Beacon settings', () => {
  it('acceptance check 8: a 20-min interval shows pending, then applied after the next fix', async () => {
    const { beacon, phone } = await openSettingsAs('wearer')

    await slideIntervalToEnd()
    await press('Save')
    expect(await screen.findByText('Pending')).toBeOnTheScreen()

    await waitForAnswers(phone)
    await beacon.report({ settingsVersion: 1, gpsIntervalMin: 20, fixes: [fixAt('12:00')] })
    await passTime(30 * SECOND_MS)
    expect(await screen.findByText('Applied')).toBeOnTheScreen()
  })

  it('gives the battery life of the interval as an estimate', async () => {
    await openSettingsAs('wearer')

    await slideIntervalToEnd()

    expect(screen.getByText('Battery life about 4 days (estimate)')).toBeOnTheScreen()
  })

  it('saves only what changed', async () => {
    const { saveRoute } = await openSettingsAs('referent')

    await press('Immobility detection', 'switch')
    await press('Save')

    expect(await requestTo(saveRoute)).toEqual({ immobilityEnabled: true })
  })

  it('keeps an edit in progress when a poll brings the change of someone else', async () => {
    const { beacon, owner } = await openSettingsAs('wearer')
    await slideIntervalToEnd()
    await owner.put(`${beacon.path}/settings`, { gpsIntervalMin: 5 })

    await passTime(30 * SECOND_MS)

    await screen.findByText(/Changed by Yann Guillou at 13:00/)
    expect(screen.getByText('20 min')).toBeOnTheScreen()
  })

  it('does not undo the change of someone else with an edit that was taken back', async () => {
    const { beacon, owner } = await openSettingsAs('wearer')
    await press('Immobility detection', 'switch')
    await press('Immobility detection', 'switch')
    await owner.put(`${beacon.path}/settings`, { immobilityEnabled: true })

    await passTime(30 * SECOND_MS)

    await screen.findByText(/Changed by Yann Guillou/)
    expect(screen.getByRole('switch', { name: 'Immobility detection' })).toBeChecked()
  })

  it('allows no edit while offline', async () => {
    const { phone } = await openSettingsAs('wearer')

    await happen(() => phone.connection.setOnline(false))

    expect(screen.getByRole('switch', { name: 'Control zone' })).toBeDisabled()
    expect(screen.getByRole('button', { name: 'Increase: Interval' })).toBeDisabled()
  })

  it('is left with unsaved changes only after asking', async () => {
    await openSettingsAs('wearer')
    await slideIntervalToEnd()

    await press('Back')
    await press('Discard')

    expect(await screen.findByText('Reports every')).toBeOnTheScreen()
  })

  it('lets the wearer share the position at all times', async () => {
    const { saveRoute } = await openSettingsAs('wearer')

    await press('Always', 'radio')
    await press('Save')

    expect(await requestTo(saveRoute)).toEqual({ shareMode: 'always' })
  })

  it('only shows the sharing choice to the owner', async () => {
    await openSettingsAs('owner')

    expect(screen.getByText('Only the wearer can change this')).toBeOnTheScreen()
    expect(screen.queryByRole('radio', { name: 'Always' })).not.toBeOnTheScreen()
  })
})

describe('the zone editor', () => {
  it('takes its centre from a tap', async () => {
    const { saveRoute } = await openSettingsAs('wearer')
    await press('Control zone', 'switch')

    await happen(() => map().onPickCentre({ lat: 47.5, lon: -3 }))
    await press('Save')

    expect(await requestTo(saveRoute)).toEqual({ zoneEnabled: true, zoneLat: 47.5, zoneLon: -3 })
  })

  it('warns when the last position lies outside', async () => {
    await openSettingsAs('wearer')
    await press('Control zone', 'switch')
    expect(screen.queryByText(/is outside this zone/)).not.toBeOnTheScreen()

    await happen(() => map().onPickCentre(ZONE_CENTRE))

    expect(screen.getByText(/is outside this zone/)).toBeOnTheScreen()
  })

  it('gives away no position to a referent who may not see it', async () => {
    await openSettingsAs('referent')

    await press('Control zone', 'switch')

    expect(map()).toMatchObject({ marker: null, zone: null, frame: { lat: 46, lon: 2 } })
  })
})
