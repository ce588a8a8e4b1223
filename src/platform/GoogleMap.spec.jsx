import { fireEvent, render, screen } from '@testing-library/react-native'
import MapView, { Circle, Polyline } from 'react-native-maps'

import { fixAt } from '../../dev/testing/examples'
import { lightTheme } from '../styles/themes'
import { trackLines } from '../tools/track'
import GoogleMap from './GoogleMap'

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
  Polyline: 'Polyline'
}))

function showMap(props) {
  const frame = { lat: 47.5, lon: -3, latSpan: 0.1, lonSpan: 0.1 }
  render(<GoogleMap frame={frame} look={lightTheme.mapLook} {...props} />)
}

describe('the Google map', () => {
  it('draws the zone', () => {
    showMap({ zone: { lat: 47.5, lon: -3, radiusM: 500 } })

    expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
      center: { latitude: 47.5, longitude: -3 },
      radius: 500
    })
  })

  it('dashes only the gaps of a track', () => {
    showMap({ lines: trackLines([fixAt('10:00'), fixAt('10:05'), fixAt('11:00', { lat: 47.6 })]) })

    const [solid, gap] = screen.UNSAFE_getAllByType(Polyline)
    expect(solid.props.lineDashPattern).toBeUndefined()
    expect(gap.props.lineDashPattern).toHaveLength(2)
  })

  it('reports a tap as the new centre', () => {
    const onPickCentre = jest.fn()
    showMap({ onPickCentre })

    fireEvent.press(screen.UNSAFE_getByType(MapView), {
      nativeEvent: { coordinate: { latitude: 47.6, longitude: -3.1 } }
    })

    expect(onPickCentre).toHaveBeenCalledWith({ lat: 47.6, lon: -3.1 })
  })
})
