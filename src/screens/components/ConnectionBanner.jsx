import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { MINUTE_MS } from '../../../rules/time'
import { beaconsApi } from '../../store/api'
import { selectUpdatedAt } from '../../store/cache'
import { selectIsOffline } from '../../store/connection'
import { selectServerTime } from '../../store/time'
import { Notice } from '../../ui'
import { useTimeWords } from '../hooks/useTimeWords'

const OUTDATED_AFTER_MS = 5 * MINUTE_MS

const selectBeaconsRequest = beaconsApi.endpoints.beacons.select()

/** Says when the screen shows cached data: offline, or waiting for a refresh that is failing or overdue. */
export default function ConnectionBanner() {
  const { t } = useTranslation()
  const { moment } = useTimeWords()
  const isOffline = useSelector(selectIsOffline)
  const isCatchingUp = useSelector(selectIsCatchingUp)
  const updatedAt = useSelector(selectUpdatedAt)

  if (!isOffline && !isCatchingUp) return null
  return (
    <Notice
      isAnnounced
      isBanner
      tone="offline"
      icon={isOffline ? 'cloud-off-outline' : 'cloud-sync-outline'}
      lead={isOffline ? t('connection.offline') : t('connection.updating')}
      text={updatedAt && t('connection.lastUpdated', { time: moment(updatedAt) })}
    />
  )
}

function selectIsCatchingUp(state) {
  const updatedAt = selectUpdatedAt(state)
  if (updatedAt === null) return false

  const { error, isLoading } = selectBeaconsRequest(state)
  const isOutdated = selectServerTime(state) - updatedAt > OUTDATED_AFTER_MS
  return Boolean(error) || (isOutdated && isLoading)
}
