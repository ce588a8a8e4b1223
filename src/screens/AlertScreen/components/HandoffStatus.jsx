import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectHandoff } from '../../../store/rescue'
import { describeError } from '../../../tools/requestErrors'
import { Notice } from '../../../ui'
import { useTimeWords } from '../../hooks/useTimeWords'

const LOOKS = {
  waiting: { tone: 'warning', icon: 'progress-upload' },
  received: { tone: 'warning', icon: 'progress-check' },
  delivered: { tone: 'fresh', icon: 'check-circle-outline' },
  behind: { tone: 'warning', icon: 'progress-upload' },
  refused: { tone: 'warning', icon: 'close-octagon-outline' }
}

/** How far the alert file has got. It never says that a call was made, which the app cannot know. */
export default function HandoffStatus({ alertId, onServer, isBanner }) {
  const { t } = useTranslation()
  const { moment } = useTimeWords()
  const onPhone = useSelector(state => selectHandoff(state, alertId))
  const status = farthestStatus({ onPhone, onServer })

  if (!status) return null
  const details = {
    time: onServer?.deliveredAt && moment(onServer.deliveredAt),
    reason: describeError(t, onPhone?.error)
  }
  return (
    <Notice
      isAnnounced
      {...LOOKS[status]}
      isBanner={isBanner}
      lead={t(`handoff.${status}.lead`)}
      text={t(`handoff.${status}.text`, details)}
    />
  )
}

function farthestStatus({ onPhone, onServer }) {
  if (onServer?.status === 'delivered') return onServer.hasUnsentUpdate ? 'behind' : 'delivered'
  if (onServer?.status === 'received') return 'received'
  return onPhone?.status
}
