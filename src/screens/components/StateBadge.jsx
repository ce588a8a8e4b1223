import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsOffline } from '../../store/connection'
import { Badge } from '../../ui'
import { useIsStale } from '../hooks/useIsStale'

export default function StateBadge({ beacon, isOnRed }) {
  const { t } = useTranslation()
  const isStale = useIsStale(beacon)
  const isOffline = useSelector(selectIsOffline)
  const label = t(`beaconStates.${beacon.state}`)

  if (beacon.state === 'off') return <Badge icon="power" tone="muted" label={label} />
  if (beacon.state === 'alert') {
    return <Badge icon="alert" tone={isOnRed ? 'onAlert' : 'alert'} label={label} />
  }

  const isFresh = beacon.lastFixAt !== null && !isStale && !isOffline
  return <Badge icon="access-point" tone={isFresh ? 'fresh' : 'muted'} label={label} />
}
