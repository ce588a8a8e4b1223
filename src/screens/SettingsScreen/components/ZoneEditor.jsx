import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'

import { enabledZone, isOutsideZone } from '../../../../rules/settings'
import { useStyles } from '../../../styles/useStyles'
import { distanceWords } from '../../../tools/beaconWords'
import { frameAround } from '../../../tools/track'
import { InfoRow, Notice, StepSlider } from '../../../ui'
import MapBox from '../../components/MapBox'
import StaleNotice from '../../components/StaleNotice'
import { useIsStale } from '../../hooks/useIsStale'

const RADIUS_STEPS_M = [
  100, 150, 200, 250, 300, 400, 500, 600, 800, 1000, 1250, 1500, 2000, 2500, 3000, 4000, 5000, 6000,
  8000, 10000, 12000, 15000, 20000
]
const WESTERN_EUROPE = { lat: 46, lon: 2, latSpan: 14, lonSpan: 18 }

export default function ZoneEditor({ beacon, settings, disabled, onChange }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const isStale = useIsStale(beacon)

  // Null for a referent who may not see the position.
  const { lastFix } = beacon
  const radiusM = settings.zoneRadiusM
  const zone = settings.zoneLat === null ? null : enabledZone(settings)
  const [frame, setFrame] = useState(zone ? frameAround([zone]) : WESTERN_EUROPE)

  function moveCentre({ lat, lon }) {
    onChange({ zoneLat: lat, zoneLon: lon })
  }

  function centreOnLastFix() {
    moveCentre(lastFix)
    setFrame(frameAround([{ ...lastFix, radiusM }]))
  }

  function handleRadius(zoneRadiusM) {
    onChange({ zoneRadiusM })
    if (zone) setFrame(frameAround([{ ...zone, radiusM: zoneRadiusM }]))
  }

  return (
    <>
      <MapBox
        style={styles.map}
        frame={frame}
        zone={zone}
        fix={lastFix}
        isStale={isStale}
        onUserMove={() => setFrame(null)}
        onPickCentre={disabled ? undefined : moveCentre}
      />
      {lastFix && <StaleNotice isBanner beacon={beacon} />}
      {zone && lastFix && isOutsideZone(zone, lastFix) && (
        <Notice
          isBanner
          isAnnounced
          icon="map-marker-alert-outline"
          text={t('settings.zone.fixIsOutside')}
        />
      )}
      <InfoRow
        title={t('settings.zone.radius')}
        text={t('settings.zone.howToPlace')}
        trailing={
          <Text variant="titleLarge" aria-live="polite">
            {distanceWords(t, radiusM)}
          </Text>
        }
      />
      <StepSlider
        label={t('settings.zone.radius')}
        steps={RADIUS_STEPS_M}
        value={radiusM}
        disabled={disabled}
        onChange={handleRadius}
      />
      {lastFix && !disabled && (
        <InfoRow
          icon="crosshairs-gps"
          title={t('settings.zone.centreOnFix')}
          onPress={centreOnLastFix}
        />
      )}
    </>
  )
}

function stylesFor({ grid }) {
  return {
    map: { height: grid(36) }
  }
}
