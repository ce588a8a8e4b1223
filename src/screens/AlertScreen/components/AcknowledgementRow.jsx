import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { deliverySummary } from '../../../tools/deliveries'
import { InfoRow } from '../../../ui'
import { usePersonName } from '../../hooks/usePersonName'
import { useTimeWords } from '../../hooks/useTimeWords'

export default function AcknowledgementRow({ alert }) {
  const { t } = useTranslation()
  const { moment } = useTimeWords()
  const nameOf = usePersonName()
  const navigation = useNavigation()

  const title = alert.acknowledgedAt
    ? t('alert.acknowledgedBy', {
        name: nameOf(alert.acknowledgedBy, alert.acknowledgedByName),
        time: moment(alert.acknowledgedAt)
      })
    : t('alert.notAcknowledged', { context: alert.state })

  return (
    <InfoRow
      icon={alert.acknowledgedAt ? 'account-check-outline' : 'account-clock-outline'}
      title={title}
      text={alert.deliveries && deliverySummary(t, alert.deliveries)}
      onPress={() =>
        navigation.navigate('Deliveries', { alertId: alert.id, beaconId: alert.beaconId })
      }
    />
  )
}
