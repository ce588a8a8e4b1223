import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon, useTheme } from 'react-native-paper'

import { useStyles } from '../../../styles/useStyles'
import { Notice, SoftText } from '../../../ui'
import SubscriptionNotice from '../../components/SubscriptionNotice'

const LOW_BATTERY_PCT = 20

/** What to know before going out. */
export default function Readiness({ beacon }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(stylesFor)
  const navigation = useNavigation()

  const { alertedReferentCount: count, batteryPct, roles } = beacon
  const isBatteryLow = batteryPct !== null && batteryPct <= LOW_BATTERY_PCT
  const isOnlyOwner = roles.every(role => role === 'owner')
  const openPeople = () => navigation.navigate('People', { beaconId: beacon.id })

  return (
    <>
      {count > 0 && (
        <View style={styles.line}>
          <Icon source="shield-check" size={20} color={colors.onFresh} />
          <SoftText style={styles.text}>{t('readiness.willBeAlerted', { count })}</SoftText>
        </View>
      )}
      {isBatteryLow && (
        <Notice icon="battery-alert-variant-outline" text={t('readiness.lowBattery')} />
      )}
      {!beacon.wearer && (
        <Notice
          icon="account-question-outline"
          text={t('readiness.noWearer')}
          onPress={openPeople}
        />
      )}
      {isOnlyOwner && count > 0 && (
        <Notice
          tone="tonal"
          icon="bell-off-outline"
          text={t('readiness.ownerNotAlerted')}
          onPress={openPeople}
        />
      )}
      <SubscriptionNotice beacon={beacon} />
    </>
  )
}

function stylesFor({ grid }) {
  return {
    line: { flexDirection: 'row', alignItems: 'center', gap: grid(1) },
    text: { flex: 1 }
  }
}
