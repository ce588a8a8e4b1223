import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Divider, Text } from 'react-native-paper'

import { useStyles } from '../../../styles/useStyles'
import { batteryWords, distanceWords } from '../../../tools/beaconWords'
import { capitalise } from '../../../tools/names'
import { SoftText } from '../../../ui'
import Coordinates from '../../components/Coordinates'
import StateBadge from '../../components/StateBadge'
import { useIsStale } from '../../hooks/useIsStale'
import { useTimeWords } from '../../hooks/useTimeWords'
import Readiness from './Readiness'

export default function BeaconSummary({ beacon }) {
  const { t } = useTranslation()
  const { age, moment } = useTimeWords()
  const isStale = useIsStale(beacon)
  const styles = useStyles(stylesFor)
  const { lastFix, lastFixAt } = beacon

  function headline() {
    if (!lastFixAt) return t('beacon.waitingForFix')
    if (!lastFix) return t('beacon.lastFix', { age: age(lastFixAt) })
    return capitalise(`${age(lastFixAt)}, ${t(`transports.by.${lastFix.transport}`)}`)
  }

  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <Text variant="titleLarge" style={styles.headline}>
          {headline()}
        </Text>
        <StateBadge beacon={beacon} />
      </View>
      {lastFix && (
        <View>
          {isStale && <SoftText>{t('position.lastKnown', { time: moment(lastFixAt) })}</SoftText>}
          <Coordinates position={lastFix} />
        </View>
      )}
      <Divider bold />
      <View style={styles.figures}>
        <Figure label={t('beacon.battery')} value={batteryWords(t, beacon.batteryPct)} />
        <Figure
          label={t('beacon.reportsEvery')}
          value={t('time.minutes', { minutes: beacon.reportedIntervalMin })}
        />
        {lastFix && (
          <Figure label={t('beacon.accuracy')} value={`± ${distanceWords(t, lastFix.accuracyM)}`} />
        )}
      </View>
      <Readiness beacon={beacon} />
    </View>
  )
}

function Figure({ label, value }) {
  return (
    <View accessible>
      <SoftText>{label}</SoftText>
      <Text variant="titleMedium">{value}</Text>
    </View>
  )
}

function stylesFor({ colors, grid }) {
  return {
    summary: { backgroundColor: colors.surface, gap: grid(1.5), padding: grid(2) },
    heading: { flexDirection: 'row', alignItems: 'flex-start', gap: grid(1) },
    headline: { flex: 1 },
    figures: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      gap: grid(1)
    }
  }
}
