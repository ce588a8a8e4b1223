import { screen, waitFor } from '@testing-library/react-native'

import { openBeaconAs } from '../../../dev/testing/app/scenes'
import { fixAt, northOfCentre, ZONE_OF_500_M } from '../../../dev/testing/examples'

function map() {
  return screen.getByTestId('map').props
}

describe('Beacon detail', () => {
  it('acceptance check 5: hides the map from a referent when sharing is for alerts only', async () => {
    await openBeaconAs('referent', { settings: { shareMode: 'alertOnly' } })

    expect(screen.getByText('The wearer shares position only during alerts')).toBeOnTheScreen()
    expect(screen.queryByTestId('map')).not.toBeOnTheScreen()
  })

  it('puts the marker on the last fix', async () => {
    const fixes = [fixAt('11:50', { lat: 47.51 }), fixAt('11:55', { lat: 47.52 })]

    await openBeaconAs('wearer', { report: { fixes } })

    expect(map().marker.lat).toBe(47.52)
  })

  it('draws the track', async () => {
    const fixes = [fixAt('11:45'), fixAt('11:50'), fixAt('11:55')]

    await openBeaconAs('wearer', { report: { fixes } })

    await waitFor(() => expect(map().lines[0].points).toHaveLength(3))
  })

  it('draws the control zone', async () => {
    const report = { fixes: [fixAt('11:55', northOfCentre(100))] }

    await openBeaconAs('wearer', { settings: ZONE_OF_500_M, report })

    expect(map().zone).toEqual({ lat: 47.5, lon: -3, radiusM: 500 })
  })

  it('gives the coordinates and fix time as text, although the map never reports anything', async () => {
    await openBeaconAs('wearer', { report: { fixes: [fixAt('11:57')] } })

    expect(screen.getByText('47° 31.284′ N 003° 02.917′ W')).toBeOnTheScreen()
    expect(screen.getByText('3 min ago, by data')).toBeOnTheScreen()
  })
})
