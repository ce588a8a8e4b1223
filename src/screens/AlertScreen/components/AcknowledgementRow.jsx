import { useTranslation } from 'react-i18next'

import { InfoRow } from '../../../ui'
import { usePersonName } from '../../hooks/usePersonName'
import { useTimeWords } from '../../hooks/useTimeWords'

export default function AcknowledgementRow({ alert }) {
  const { t } = useTranslation()
  const { moment } = useTimeWords()
  const nameOf = usePersonName()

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
    />
  )
}
