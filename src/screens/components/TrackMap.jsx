import { memo, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FAB } from 'react-native-paper'

import { enabledZone } from '../../../rules/settings'
import { useStyles } from '../../styles/useStyles'
import { frameAround, trackLines } from '../../tools/track'
import MapBox from './MapBox'

/**
 * A marker at `fix`, the `track` and, given `settings`, the control zone. It keeps them all in
 * view until the user moves it; from then on it stays put until they recentre it.
 */
export default memo(function TrackMap({ fix, track, settings, isAlert, isStale }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const [isFollowing, setIsFollowing] = useState(true)

  // The map moves whenever `frame` is a new object.
  const zone = useMemo(() => settings && enabledZone(settings), [settings])
  const frame = useMemo(
    () => frameAround([fix, ...track, zone].filter(Boolean)),
    [fix, track, zone]
  )

  return (
    <MapBox
      style={styles.map}
      frame={isFollowing ? frame : null}
      lines={trackLines(track)}
      zone={zone}
      fix={fix}
      isAlert={isAlert}
      isStale={isStale}
      onUserMove={() => setIsFollowing(false)}
    >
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
    </MapBox>
  )
})

function stylesFor({ grid }) {
  return {
    map: { flexGrow: 1, minHeight: grid(22) },
    recentre: { position: 'absolute', right: grid(2), top: grid(2) }
  }
}
