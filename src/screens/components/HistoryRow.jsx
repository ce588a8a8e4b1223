import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon, Text, useTheme } from 'react-native-paper'

import { formatPosition } from '../../../rules/coordinates'
import { MINUTE_MS } from '../../../rules/time'
import { faces } from '../../styles/fonts'
import { useStyles } from '../../styles/useStyles'
import { batteryWords } from '../../tools/beaconWords'
import { TRANSPORT_ICONS } from '../../tools/icons'
import { clockTime, durationWords } from '../../tools/timeWords'
import { SoftText } from '../../ui'
import { useTimeWords } from '../hooks/useTimeWords'

const NO_BREAK_SPACE = '\u00A0'

/** Shows either an `alert` or a `fix`. */
export default function HistoryRow({ alert, fix }) {
  return alert ? <AlertRow alert={alert} /> : <FixRow fix={fix} />
}

function AlertRow({ alert }) {
  const { t } = useTranslation()
  const { moment } = useTimeWords()

  const outcome = alert.closedAt
    ? t('history.closedAt', {
        outcome: t(`alert.closedAs.${alert.closeReason}`),
        time: moment(alert.closedAt)
      })
    : t('history.stillOpen')

  return (
    <Row
      isAlert
      time={alert.startedAt}
      icon="alert"
      title={t(`alertTypes.${alert.type}`)}
      text={outcome}
    />
  )
}

function FixRow({ fix }) {
  const { t } = useTranslation()

  const transport = t(`transports.names.${fix.transport}`)
  const delayMs = fix.receivedAt - fix.fixAt
  const arrival =
    delayMs < MINUTE_MS
      ? transport
      : t('history.late', { transport, delay: durationWords(t, delayMs) })
  const angles = formatPosition(fix).map(angle => angle.replaceAll(' ', NO_BREAK_SPACE))

  return (
    <Row
      time={fix.fixAt}
      icon={TRANSPORT_ICONS[fix.transport]}
      title={angles.join(' ')}
      text={`${arrival} · ${batteryWords(t, fix.batteryPct)}`}
    />
  )
}

function Row({ time, icon, title, text, isAlert }) {
  const { colors } = useTheme()
  const styles = useStyles(stylesFor)

  return (
    <View style={styles.row}>
      <Text style={styles.time}>{clockTime(time)}</Text>
      <View style={styles.words}>
        <Text style={[styles.title, isAlert && styles.alertTitle]}>{title}</Text>
        <SoftText>{text}</SoftText>
      </View>
      <Icon source={icon} size={22} color={isAlert ? colors.alertText : colors.softText} />
    </View>
  )
}

function stylesFor({ colors, grid }) {
  return {
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: grid(1.5),
      paddingHorizontal: grid(2),
      paddingVertical: grid(1.5)
    },
    time: { ...faces.mono, fontSize: 15 },
    words: { flex: 1 },
    title: { fontSize: 15, lineHeight: 22 },
    alertTitle: { ...faces.medium, color: colors.alertText }
  }
}
