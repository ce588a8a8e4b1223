import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Notice } from '../../ui'
import { useTimeWords } from '../hooks/useTimeWords'
import { showAlert } from '../showAlert'

/** A red banner that names an open alert and leads to it. */
export default function AlertLink({ alert, lead }) {
  const { t } = useTranslation()
  const { age } = useTimeWords()
  const navigation = useNavigation()

  return (
    <Notice
      isBanner
      tone="alert"
      icon="alert"
      lead={lead}
      text={t('alert.summary', { type: t(`alertTypes.${alert.type}`), age: age(alert.startedAt) })}
      onPress={() => showAlert(navigation, alert)}
    />
  )
}
