import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useConfirmEmailMutation, useSaveProfileMutation } from '../../store/api'
import { selectProfile } from '../../store/cache'
import { ActionButton, Notice } from '../../ui'
import RequestDialog from './RequestDialog'
import RequestProblem from './RequestProblem'

/** Shown while a new address waits for its mailed code. */
export default function EmailCodeNotice({ isBanner }) {
  const { t } = useTranslation()
  const email = useSelector(selectProfile)?.pendingEmail
  const [isEntering, setIsEntering] = useState(false)

  if (!email) return null
  return (
    <>
      <Notice
        isBanner={isBanner}
        icon="email-alert-outline"
        text={t('emailCode.notice', { email })}
        onPress={() => setIsEntering(true)}
      />
      {isEntering && <CodeDialog email={email} onClose={() => setIsEntering(false)} />}
    </>
  )
}

function CodeDialog({ email, onClose }) {
  const { t } = useTranslation()
  const [confirmEmail] = useConfirmEmailMutation()
  const [saveProfile, resending] = useSaveProfileMutation()
  const codeField = {
    label: t('emailCode.label'),
    hint: resending.isSuccess && t('emailCode.resent'),
    inputMode: 'numeric',
    autoComplete: 'one-time-code'
  }

  return (
    <RequestDialog
      title={t('emailCode.title')}
      text={t('emailCode.text', { email })}
      confirmLabel={t('common.confirm')}
      field={codeField}
      send={confirmEmail}
      onClose={onClose}
    >
      <ActionButton
        tone="tonal"
        label={t('emailCode.resend')}
        isBusy={resending.isLoading}
        onPress={() => saveProfile({ email })}
      />
      <RequestProblem error={resending.error} />
    </RequestDialog>
  )
}
