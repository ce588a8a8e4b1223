import { useTranslation } from 'react-i18next'

import { InfoRow } from '../../../ui'
import { usePersonName } from '../../hooks/usePersonName'
import { useTimeWords } from '../../hooks/useTimeWords'

export default function CallerRows({ alert }) {
  const { t } = useTranslation()
  const { moment } = useTimeWords()
  const nameOf = usePersonName()

  return alert.handoff?.callers.map(({ userId, displayName, handoffAt }) => (
    <InfoRow
      key={userId}
      icon="lifebuoy"
      title={t('handoff.pressedBy', { name: nameOf(userId, displayName), time: moment(handoffAt) })}
    />
  ))
}
