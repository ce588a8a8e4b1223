import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog } from '../../ui'

/** Asks before the screen is left, whether by the arrow, a swipe or Android's back button. */
export default function UnsavedChangesGuard({ isDirty }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [heldAction, setHeldAction] = useState(null)

  usePreventRemove(isDirty, ({ data }) => setHeldAction(data.action))

  if (!heldAction) return null
  return (
    <ConfirmDialog
      title={t('unsaved.title')}
      text={t('unsaved.text')}
      confirmLabel={t('unsaved.discard')}
      cancelLabel={t('unsaved.keepEditing')}
      onConfirm={() => navigation.dispatch(heldAction)}
      onCancel={() => setHeldAction(null)}
    />
  )
}
