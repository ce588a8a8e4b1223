import { useTranslation } from 'react-i18next'

import { useServices } from '../../../services'
import { durationWords } from '../../../tools/timeWords'
import { InfoRow } from '../../../ui'
import { useDrift } from '../useDrift'
import AcknowledgementRow from './AcknowledgementRow'
import CallerRows from './CallerRows'
import SharePositionRow from './SharePositionRow'

export default function AlertFacts({ alert, beacon }) {
  const { t } = useTranslation()
  const { seaRescueNumber } = useServices()
  const drift = useDrift(alert, beacon)

  return (
    <>
      {drift && (
        <InfoRow
          icon="navigation-variant"
          title={t('alert.drift', drift)}
          text={t('alert.driftSpan', { duration: durationWords(t, drift.spanMs) })}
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
