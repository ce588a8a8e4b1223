import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'

import { Notice, Panel, SectionTitle } from '../../../ui'
import Coordinates from '../../components/Coordinates'
import { useIsStale } from '../../hooks/useIsStale'
import { useTimeWords } from '../../hooks/useTimeWords'
import { useDrift } from '../useDrift'

export default function OperatorWords({ alert, beacon }) {
  const { t } = useTranslation()
  const { age, moment } = useTimeWords()
  const isStale = useIsStale(beacon)
  const drift = useDrift(alert, beacon)
  const { wearer, lastFix } = beacon

  const name = wearer?.displayName ?? t('operator.unknownWearer')
  const fixTime = lastFix && { time: moment(lastFix.fixAt), age: age(lastFix.fixAt) }

  return (
    <Panel isPadded>
      <SectionTitle>{t('operator.title')}</SectionTitle>
      <Text variant="bodyLarge">
        {t(`operator.what.${alert.type}`, { name, time: moment(alert.startedAt) })}
      </Text>

      {!lastFix && <Notice icon="map-marker-question-outline" text={t('operator.noPosition')} />}
      {isStale && <Notice icon="clock-alert-outline" text={t('operator.stalePosition', fixTime)} />}
      {lastFix && !isStale && <Text variant="bodyLarge">{t('operator.position', fixTime)}</Text>}
      {lastFix && <Coordinates isLarge position={lastFix} />}

      {drift && (
        <Text variant="bodyLarge">
          {t('operator.drift', {
            ...drift,
            count: drift.knots,
            direction: t(`compass.${drift.compassPoint}`)
          })}
        </Text>
      )}
      {wearer?.gearNote && (
        <Text variant="bodyLarge">{t('operator.gear', { note: wearer.gearNote })}</Text>
      )}
    </Panel>
  )
}
