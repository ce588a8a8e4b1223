import { parseISO } from 'date-fns/parseISO'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon, Text } from 'react-native-paper'

import { useStyles } from '../../../styles/useStyles'
import { batteryWords } from '../../../tools/beaconWords'
import { batteryIcon, TRANSPORT_ICONS } from '../../../tools/icons'
import { useIsStale } from '../../hooks/useIsStale'
import { useTimeWords } from '../../hooks/useTimeWords'

export default function BeaconFacts({ beacon, color }) {
  const { t } = useTranslation()
  const { age, date } = useTimeWords()
  const isStale = useIsStale(beacon)
  const styles = useStyles(stylesFor)

  const facts = [
    {
      name: 'battery',
      icon: batteryIcon(beacon.batteryPct),
      text: batteryWords(t, beacon.batteryPct)
    },
    {
      name: 'lastFix',
      icon: lastFixIcon(beacon.lastFix, isStale),
      text: beacon.lastFixAt ? age(beacon.lastFixAt) : t('position.noneYet')
    },
    {
      name: 'subscription',
      icon: 'calendar',
      text: t('home.until', { date: date(parseISO(beacon.subscriptionEndsAt)) })
    }
  ]

  return (
    <View style={styles.facts}>
      {facts.map(({ name, icon, text }) => (
        <View key={name} style={styles.fact}>
          <Icon source={icon} size={18} color={color} />
          <Text
            variant="bodyMedium"
            accessibilityLabel={t(`home.spoken.${name}`, { text })}
            style={{ color }}
          >
            {text}
          </Text>
        </View>
      ))}
    </View>
  )
}

function lastFixIcon(lastFix, isStale) {
  if (isStale) return 'clock-alert-outline'
  return lastFix ? TRANSPORT_ICONS[lastFix.transport] : 'clock-outline'
}

function stylesFor({ grid }) {
  return {
    facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: grid(2), rowGap: grid(0.5) },
    fact: { flexDirection: 'row', alignItems: 'center', gap: grid(0.5) }
  }
}
