import { useTranslation } from 'react-i18next'

import { useServices } from '../../../services'
import { InfoRow } from '../../../ui'
import AcknowledgementRow from './AcknowledgementRow'

export default function AlertFacts({ alert }) {
  const { t } = useTranslation()
  const { seaRescueNumber } = useServices()

  return (
    <>
      <AcknowledgementRow alert={alert} />
      <InfoRow
        icon="earth"
        title={t('calls.abroad')}
        text={t('calls.abroadHelp', { number: seaRescueNumber })}
      />
    </>
  )
}
