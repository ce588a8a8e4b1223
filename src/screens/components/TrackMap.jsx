import { memo, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { FAB, useTheme } from 'react-native-paper'

import { enabledZone } from '../../../rules/settings'
import { useServices } from '../../services'
import { markerColors } from '../../styles/markerColors'
import { useStyles } from '../../styles/useStyles'
import { frameAround, trackLines } from '../../tools/track'

/**
 * A marker at `fix`, the `track` and, given `settings`, the control zone. It keeps them all in
 * view until the user moves it; from then on it stays put until they recentre it.
 */
export default memo(function TrackMap({ fix, track, settings, isAlert, isStale }) {
  const { t } = useTranslation()
  const { MapView } = useServices()
  const { colors, mapLook } = useTheme()
  const styles = useStyles(stylesFor)
  const [isFollowing, setIsFollowing] = useState(true)

  // The map moves whenever `frame` is a new object.
  const zone = useMemo(() => settings && enabledZone(settings), [settings])
  const frame = useMemo(
    () => frameAround([fix, ...track, zone].filter(Boolean)),
    [fix, track, zone]
  )

  return (
    <View style={styles.map}>
      <MapView
        frame={isFollowing ? frame : null}
        lines={trackLines(track)}
        marker={{ ...fix, ...markerColors(colors, { isAlert, isStale }) }}
        zone={zone}
        look={mapLook}
        onUserMove={() => setIsFollowing(false)}
      />
      {!isFollowing && (
        <FAB
          icon="crosshairs-gps"
          variant="surface"
          customSize={48}
          accessibilityLabel={t('position.recentre')}
          style={styles.recentre}
          onPress={() => setIsFollowing(true)}
        />
      )}
    </View>
  )
})

function stylesFor({ colors, grid }) {
  return {
    map: { flexGrow: 1, minHeight: grid(22), backgroundColor: colors.tonal },
    recentre: { position: 'absolute', right: grid(2), top: grid(2) }
  }
}
