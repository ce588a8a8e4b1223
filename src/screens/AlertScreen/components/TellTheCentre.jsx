import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useServices } from '../../../services'
import { selectHandoff } from '../../../store/rescue'
import { Notice } from '../../../ui'

/** Once rescue has been called, only a voice reliably calls the search off. */
export default function TellTheCentre({ alert }) {
  const { t } = useTranslation()
  const { seaRescueNumber } = useServices()
  const ownHandoff = useSelector(state => selectHandoff(state, alert.id))

  if (!ownHandoff && !alert.rescueHandoffAt && !alert.caseId) return null
  return <Notice icon="lifebuoy" text={t('handoff.tellTheCentre', { number: seaRescueNumber })} />
}
