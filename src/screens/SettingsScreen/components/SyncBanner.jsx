import { useTranslation } from 'react-i18next'

import { Notice } from '../../../ui'
import { usePersonName } from '../../hooks/usePersonName'
import { useTimeWords } from '../../hooks/useTimeWords'

const LOOKS = {
  pending: { tone: 'tonal', icon: 'progress-clock' },
  applied: { tone: 'fresh', icon: 'check-circle-outline' }
}

export default function SyncBanner({ settings }) {
  const { t } = useTranslation()
  const { moment } = useTimeWords()
  const nameOf = usePersonName()
  const { syncState, updatedBy, updatedByName, updatedAt } = settings

  const sentences = [t(`settings.${syncState}.text`)]
  if (updatedBy) {
    sentences.push(
      t('settings.changedBy', { name: nameOf(updatedBy, updatedByName), time: moment(updatedAt) })
    )
  }

  return (
    <Notice
      isBanner
      isAnnounced
      {...LOOKS[syncState]}
      lead={t(`settings.${syncState}.lead`)}
      text={sentences.join(' ')}
    />
  )
}
