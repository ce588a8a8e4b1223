import { useContext } from 'react'
import { View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { useServices } from '../../services'
import { PullContext } from './PageScroll'

const HALO_OPACITY = '33'

/** The map service in the app's colours, with a marker at `fix`. `children` float above it. */
export default function MapBox({ fix, isAlert, isStale, style, children, ...mapProps }) {
  const { MapView } = useServices()
  const { colors, mapLook } = useTheme()

  // On Android, pull-to-refresh would take every drag to the north away from the map.
  const setCanPull = useContext(PullContext)

  return (
    <View
      style={[style, { backgroundColor: colors.tonal }]}
      onTouchStart={() => setCanPull(false)}
      onTouchEnd={() => setCanPull(true)}
      onTouchCancel={() => setCanPull(true)}
    >
      <MapView
        {...mapProps}
        look={mapLook}
        marker={fix && { ...fix, ...markerColors(colors, { isAlert, isStale }) }}
      />
      {children}
    </View>
  )
}

function markerColors(colors, { isAlert, isStale }) {
  if (isStale) {
    return { fill: colors.warning, ring: colors.onWarning, halo: colors.onWarning + HALO_OPACITY }
  }
  const fill = isAlert ? colors.alert : colors.primary
  return { fill, ring: colors.onHeader, halo: fill + HALO_OPACITY }
}
