import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'

import { GPS_INTERVALS_MIN } from '../../../../rules/settings'
import { InfoRow, Panel, StepSlider } from '../../../ui'

export default function IntervalCard({ settings, disabled, onChange }) {
  const { t } = useTranslation()
  const minutes = settings.gpsIntervalMin

  return (
    <Panel>
      <InfoRow
        title={t('settings.reportEvery')}
        text={t(`settings.batteryLife.${minutes}`)}
        trailing={
          <Text variant="titleLarge" aria-live="polite">
            {t('time.minutes', { minutes })}
          </Text>
        }
      />
      <StepSlider
        label={t('settings.interval')}
        steps={GPS_INTERVALS_MIN}
        value={minutes}
        disabled={disabled}
        onChange={gpsIntervalMin => onChange({ gpsIntervalMin })}
      />
    </Panel>
  )
}
