import { useTranslation } from 'react-i18next'

import { Notice } from '../../ui'
import { useIsStale } from '../hooks/useIsStale'

export default function StaleNotice({ beacon, isBanner }) {
  const { t } = useTranslation()
  const isStale = useIsStale(beacon)

  if (!isStale) return null
  return (
    <Notice
      isAnnounced={isBanner}
      isBanner={isBanner}
      icon="clock-alert-outline"
      text={t('position.stale')}
    />
  )
}
