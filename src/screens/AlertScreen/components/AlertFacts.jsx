import { useTranslation } from 'react-i18next'

import { useServices } from '../../../services'
import { InfoRow } from '../../../ui'
import { useTimeWords } from '../../hooks/useTimeWords'
import { useDrift } from '../useDrift'
import AcknowledgementRow from './AcknowledgementRow'
import CallerRows from './CallerRows'
import SharePositionRow from './SharePositionRow'

export default function AlertFacts({ alert, beacon }) {
  const { t } = useTranslation()
  const { duration } = useTimeWords()
  const { seaRescueNumber } = useServices()
  const drift = useDrift(alert, beacon)

  return (
    <>
      {drift && (
        <InfoRow
          icon="navigation-variant"
          title={t('alert.drift', drift)}
          text={t('alert.driftSpan', { duration: duration(drift.spanMs) })}
        />
      )}
      <AcknowledgementRow alert={alert} />
      <CallerRows alert={alert} />
      {beacon.lastFix && <SharePositionRow beacon={beacon} />}
      <InfoRow
        icon="earth"
        title={t('calls.abroad')}
        text={t('calls.abroadHelp', { number: seaRescueNumber })}
      />
    </>
  )
}
