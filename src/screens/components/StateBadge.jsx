import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsOffline } from '../../store/connection'
import { Badge } from '../../ui'
import { useIsStale } from '../hooks/useIsStale'
import { useSubscriptionDaysLeft } from '../hooks/useSubscriptionDaysLeft'

export default function StateBadge({ beacon, isOnRed }) {
  const { t } = useTranslation()
  const isStale = useIsStale(beacon)
  const isOffline = useSelector(selectIsOffline)
  const hasLapsed = useSubscriptionDaysLeft(beacon) < 0
  const label = t(`beaconStates.${beacon.state}`)

  if (beacon.state === 'alert') {
    return <Badge icon="alert" tone={isOnRed ? 'onAlert' : 'alert'} label={label} />
  }
  if (hasLapsed) {
    return (
      <Badge icon="access-point-off" tone="warning" label={t('subscription.notTransmitting')} />
    )
  }
  if (beacon.state === 'off') return <Badge icon="power" tone="muted" label={label} />

  const isFresh = beacon.lastFixAt !== null && !isStale && !isOffline
  return <Badge icon="access-point" tone={isFresh ? 'fresh' : 'muted'} label={label} />
}
