import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { useBeaconsQuery, useDeleteAccountMutation } from '../../../store/api'
import { signedOut } from '../../../store/auth'
import { Notice } from '../../../ui'
import RequestDialog from '../../components/RequestDialog'

export default function DeleteAccountDialog({ onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { data: beacons = [] } = useBeaconsQuery()
  const [deleteAccount] = useDeleteAccountMutation()

  const owned = beacons.filter(beacon => beacon.roles.includes('owner'))
  const names = owned.map(beacon => beacon.name).join(', ')

  return (
    <RequestDialog
      title={t('profile.delete.title')}
      text={t('profile.delete.text')}
      confirmLabel={t('profile.delete.confirm')}
      canConfirm={owned.length === 0}
      send={deleteAccount}
      onDone={() => dispatch(signedOut())}
      onClose={onClose}
    >
      {owned.length > 0 && (
        <Notice icon="key-outline" text={t('profile.delete.ownsBeacons', { names })} />
      )}
    </RequestDialog>
  )
}
