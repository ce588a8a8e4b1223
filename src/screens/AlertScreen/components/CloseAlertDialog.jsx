import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { closeReasonsFor } from '../../../../rules/alerts'
import { useCloseAlertMutation } from '../../../store/api'
import { describeError } from '../../../tools/requestErrors'
import { Choices, ConfirmDialog, Notice } from '../../../ui'

export default function CloseAlertDialog({ alert, beacon, onCancel }) {
  const { t } = useTranslation()
  const [closeAlert, closing] = useCloseAlertMutation()
  const [reason, setReason] = useState(null)

  const reasons = closeReasonsFor(beacon.roles)
  const otherAlerts = beacon.openAlerts.filter(({ id }) => id !== alert.id)

  return (
    <ConfirmDialog
      title={t('alert.close.title')}
      text={t('alert.close.text')}
      confirmLabel={t('alert.close.confirm')}
      canConfirm={reason !== null}
      isBusy={closing.isLoading}
      problem={closing.error && `${t('alert.close.failed')} ${describeError(t, closing.error)}`}
      onConfirm={() => closeAlert({ alertId: alert.id, reason })}
      onCancel={onCancel}
    >
      <Choices
        options={reasons.map(value => ({ value, label: t(`alert.close.reasons.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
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
