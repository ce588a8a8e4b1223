import { useTranslation } from 'react-i18next'

import { SUBSCRIPTION_WARNING_DAYS } from '../../../rules/subscription'
import { useServices } from '../../services'
import { Notice } from '../../ui'
import { useSubscriptionDaysLeft } from '../hooks/useSubscriptionDaysLeft'

export default function SubscriptionNotice({ beacon }) {
  const { t } = useTranslation()
  const { supportContact } = useServices()
  const daysLeft = useSubscriptionDaysLeft(beacon)

  if (daysLeft > SUBSCRIPTION_WARNING_DAYS) return null
  return (
    <Notice
      icon="calendar-alert"
      lead={daysLeft < 0 ? t('subscription.ended') : t('subscription.endsIn', { count: daysLeft })}
      text={t('subscription.renew', { supportContact })}
    />
  )
}
