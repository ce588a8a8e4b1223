import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'

import { SHARE_MODES } from '../../../../rules/settings'
import { InfoRow, Panel, Segments, SoftText } from '../../../ui'

export default function SharingCard({ beacon, settings, disabled, onChange }) {
  const { t } = useTranslation()

  if (!beacon.roles.includes('wearer')) {
    return (
      <Panel>
        <InfoRow
          icon="lock-outline"
          title={t(`settings.sharing.inWords.${settings.shareMode}`)}
          text={t('settings.sharing.wearerOnly')}
        />
      </Panel>
    )
  }

  return (
    <Panel isPadded>
      <Text variant="bodyLarge">{t('settings.sharing.title')}</Text>
      <Segments
        options={SHARE_MODES.map(value => ({ value, label: t(`settings.sharing.modes.${value}`) }))}
        value={settings.shareMode}
        disabled={disabled}
        onChange={shareMode => onChange({ shareMode })}
      />
      <SoftText>{t('settings.sharing.help')}</SoftText>
    </Panel>
  )
}
