import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectServerTime } from '../../store/time'
import { timeWords } from '../../tools/timeWords'

/** Renders its component again at each clock tick, so it belongs in small ones. */
export function useTimeWords() {
  const { t, i18n } = useTranslation()
  const now = useSelector(selectServerTime)
  return timeWords({ t, language: i18n.language, now })
}
