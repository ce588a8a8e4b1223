import { useTranslation } from 'react-i18next'

import { Panel, ToggleRow } from '../../../ui'
import ZoneEditor from './ZoneEditor'

export default function ZoneCard({ beacon, settings, disabled, onChange }) {
  const { t } = useTranslation()
  const { lastFix } = beacon

  function handleToggle(zoneEnabled) {
    const needsCentre = zoneEnabled && settings.zoneLat === null
    onChange({ zoneEnabled })
    if (needsCentre && lastFix) onChange({ zoneLat: lastFix.lat, zoneLon: lastFix.lon })
  }

  return (
    <Panel>
      <ToggleRow
        title={t('settings.zone.title')}
        text={t('settings.zone.help')}
        value={settings.zoneEnabled}
        disabled={disabled}
        onChange={handleToggle}
      />
      {settings.zoneEnabled && (
        <ZoneEditor beacon={beacon} settings={settings} disabled={disabled} onChange={onChange} />
      )}
    </Panel>
  )
}
