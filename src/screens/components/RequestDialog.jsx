import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { describeError } from '../../tools/requestErrors'
import { ConfirmDialog } from '../../ui'

/** Asks first, then runs `send`. If that fails, the dialog stays open and says why. */
export default function RequestDialog({ send, onClose, onDone = onClose, ...dialogProps }) {
  const { t } = useTranslation()
  const [isBusy, setIsBusy] = useState(false)
  const [error, setError] = useState()

  async function handleConfirm() {
    setIsBusy(true)
    const result = await send()
    setIsBusy(false)
    setError(result?.error)
    if (!result?.error) onDone()
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      isBusy={isBusy}
      problem={describeError(t, error)}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  )
}
