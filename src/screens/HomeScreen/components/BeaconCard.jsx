import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'

import { useStyles } from '../../../styles/useStyles'
import { wearerWords } from '../../../tools/beaconWords'
import StaleNotice from '../../components/StaleNotice'
import StateBadge from '../../components/StateBadge'
import SubscriptionNotice from '../../components/SubscriptionNotice'
import { useTimeWords } from '../../hooks/useTimeWords'
import { showAlert } from '../../showAlert'
import BeaconFacts from './BeaconFacts'

export default function BeaconCard({ beacon }) {
  const { t } = useTranslation()
  const { age } = useTimeWords()
  const { colors } = useTheme()
  const styles = useStyles(stylesFor)
  const navigation = useNavigation()

  const isAlert = beacon.state === 'alert'
  const ink = isAlert ? colors.onAlert : colors.text
  const softInk = isAlert ? colors.onAlert : colors.softText

  function handlePress() {
    if (isAlert) showAlert(navigation, mostUrgent(beacon.openAlerts))
    else navigation.navigate('Beacon', { beaconId: beacon.id })
  }

  return (
    <TouchableRipple
      role="button"
      borderless
      style={[styles.card, isAlert && styles.alertCard]}
      onPress={handlePress}
    >
      <View style={styles.content}>
        <View>
          <View style={styles.heading}>
            <Text variant="titleLarge" numberOfLines={2} style={[styles.name, { color: ink }]}>
              {beacon.name}
            </Text>
            <StateBadge beacon={beacon} isOnRed />
          </View>
          <Text variant="bodyMedium" style={{ color: softInk }}>
            {describeRoles(t, beacon)}
          </Text>
        </View>
        {beacon.openAlerts.map(alert => (
          <Text key={alert.id} variant="titleSmall" style={{ color: ink }}>
            {t('alert.summary', { type: t(`alertTypes.${alert.type}`), age: age(alert.startedAt) })}
          </Text>
        ))}
        <BeaconFacts beacon={beacon} color={softInk} />
        {beacon.state !== 'off' && <StaleNotice beacon={beacon} />}
        {!isAlert && <SubscriptionNotice beacon={beacon} />}
      </View>
    </TouchableRipple>
  )
}

function mostUrgent(openAlerts) {
  return openAlerts.find(alert => alert.state === 'active') ?? openAlerts.at(-1)
}

// "Owner, referent · Worn by Tom"
function describeRoles(t, beacon) {
  const [first, ...others] = beacon.roles.map(role => t(`roles.${role}`))
  const roles = [first, ...others.map(role => role.toLowerCase())].join(', ')
  return beacon.roles.includes('wearer') ? roles : `${roles} · ${wearerWords(t, beacon)}`
}

function stylesFor({ colors, grid, corner }) {
  return {
    card: {
      backgroundColor: colors.surface,
      borderColor: colors.line,
      borderWidth: 1,
      borderRadius: corner,
      marginBottom: grid(1.5)
    },
    alertCard: { backgroundColor: colors.alert, borderColor: colors.alert },
    content: { gap: grid(1.25), padding: grid(2) },
    heading: { flexDirection: 'row', alignItems: 'flex-start', gap: grid(1), marginBottom: 2 },
    name: { flex: 1 }
  }
}
