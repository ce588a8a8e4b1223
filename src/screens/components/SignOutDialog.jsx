import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { signOut } from '../../store/auth'
import RequestDialog from './RequestDialog'

export default function SignOutDialog({ onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()

  return (
    <RequestDialog
      title={t('profile.signOut.title')}
      text={t('profile.signOut.text')}
      confirmLabel={t('profile.signOut.action')}
      send={() => dispatch(signOut())}
      onClose={onClose}
    />
  )
}
