import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { closeReasonsFor } from '../../../../rules/alerts'
import { useCloseAlertMutation, useSaveSettingsMutation } from '../../../store/api'
import { describeError } from '../../../tools/requestErrors'
import { Choices, ConfirmDialog, Notice, Panel, ToggleRow } from '../../../ui'
import TellTheCentre from './TellTheCentre'

export default function CloseAlertDialog({ alert, beacon, onCancel }) {
  const { t } = useTranslation()
  const [closeAlert, closing] = useCloseAlertMutation()
  const [saveSettings, saving] = useSaveSettingsMutation()
  const [reason, setReason] = useState(null)
  const [turnsZoneOff, setTurnsZoneOff] = useState(false)

  const reasons = closeReasonsFor(beacon.roles)
  const otherAlerts = beacon.openAlerts.filter(({ id }) => id !== alert.id)
  const error = closing.error ?? saving.error

  async function handleConfirm() {
    // The zone goes first, or a fix that came in between would open the next alert.
    if (turnsZoneOff) {
      const saved = await saveSettings({ beaconId: beacon.id, changes: { zoneEnabled: false } })
      if (saved.error) return
    }
    closeAlert({ alertId: alert.id, reason })
  }

  return (
    <ConfirmDialog
      title={t('alert.close.title')}
      text={t('alert.close.text')}
      confirmLabel={t('alert.close.confirm')}
      canConfirm={reason !== null}
      isBusy={saving.isLoading || closing.isLoading}
      problem={error && `${t('alert.close.failed')} ${describeError(t, error)}`}
      onConfirm={handleConfirm}
      onCancel={onCancel}
    >
      <Choices
        options={reasons.map(value => ({ value, label: t(`alert.close.reasons.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
      <TellTheCentre alert={alert} />
      {alert.type === 'zone' && beacon.settings.zoneEnabled && (
        <Panel>
          <ToggleRow
            title={t('alert.close.turnZoneOff')}
            text={t('alert.close.zoneWillAlertAgain')}
            value={turnsZoneOff}
            onChange={setTurnsZoneOff}
          />
        </Panel>
      )}
      {otherAlerts.map(({ id, type }) => (
        <Notice
          key={id}
          icon="alert-outline"
          lead={t('alert.stillOpen')}
          text={t(`alertTypes.${type}`)}
        />
      ))}
    </ConfirmDialog>
  )
}
