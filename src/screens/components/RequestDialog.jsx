import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { describeError } from '../../tools/requestErrors'
import { ConfirmDialog, Field } from '../../ui'

/**
 * Asks first, then runs `send`, with the text of the `field` if there is one. If that fails, the
 * dialog stays open and says why.
 */
export default function RequestDialog({
  field,
  send,
  onClose,
  onDone = onClose,
  children,
  ...dialogProps
}) {
  const { t } = useTranslation()
  const [text, setText] = useState(field?.value ?? '')
  const [isBusy, setIsBusy] = useState(false)
  const [error, setError] = useState()
  const problem = describeError(t, error)

  async function handleConfirm() {
    setIsBusy(true)
    const result = await send(text)
    setIsBusy(false)
    setError(result?.error)
    if (!result?.error) onDone()
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      isBusy={isBusy}
      problem={field ? undefined : problem}
      onConfirm={handleConfirm}
      onCancel={onClose}
    >
      {field && <DialogField {...field} value={text} problem={problem} onChangeText={setText} />}
      {children}
    </ConfirmDialog>
  )
}

// It keeps its own copy of the text: a dialog renders late, which would make the cursor jump.
function DialogField({ value, onChangeText, ...fieldProps }) {
  const [text, setText] = useState(value)

  function handleChange(typed) {
    setText(typed)
    onChangeText(typed)
  }

  return <Field {...fieldProps} value={text} onChangeText={handleChange} />
}
