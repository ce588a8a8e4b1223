import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectUserId } from '../../store/auth'

/** Names who did something, to follow "by": "you", their name, or "a former member". */
export function usePersonName() {
  const { t } = useTranslation()
  const myId = useSelector(selectUserId)

  return (userId, displayName) => {
    if (userId === myId) return t('common.you')
    return displayName ?? t('common.formerMember')
  }
}
