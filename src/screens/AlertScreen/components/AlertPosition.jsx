import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles/useStyles'
import { distanceWords } from '../../../tools/beaconWords'
import { Notice, SoftText } from '../../../ui'
import Coordinates from '../../components/Coordinates'
import { useIsStale } from '../../hooks/useIsStale'
import { useTimeWords } from '../../hooks/useTimeWords'

export default function AlertPosition({ beacon }) {
  const { t } = useTranslation()
  const { age, moment } = useTimeWords()
  const isStale = useIsStale(beacon)
  const styles = useStyles(stylesFor)
  const fix = beacon.lastFix

  if (!fix) {
    return (
      <View style={styles.position}>
        <Notice
          icon="map-marker-question-outline"
          lead={t('position.unknown')}
          text={t('position.unknownHelp')}
        />
      </View>
    )
  }

  return (
    <View style={styles.position}>
      <SoftText>
        {t(isStale ? 'alert.lastKnownPositionAt' : 'alert.positionAt', {
          time: moment(fix.fixAt),
          age: age(fix.fixAt),
          transport: t(`transports.by.${fix.transport}`),
          accuracy: distanceWords(t, fix.accuracyM)
        })}
      </SoftText>
      <Coordinates isLarge position={fix} />
    </View>
  )
}

function stylesFor({ grid }) {
  return {
    position: { paddingHorizontal: grid(2), paddingTop: grid(1.5), paddingBottom: grid(0.5) }
  }
}
