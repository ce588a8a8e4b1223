import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useTransferBeaconMutation } from '../../../store/api'
import { Choices, Notice } from '../../../ui'
import RequestDialog from '../../components/RequestDialog'

export default function TransferDialog({ beacon, members, onClose }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [transferBeacon] = useTransferBeaconMutation()
  const [userId, setUserId] = useState(null)

  // Someone who holds two roles is listed once.
  const others = members.filter(
    member => member.status === 'active' && member.userId !== beacon.ownerId
  )
  const namesById = new Map(
    others.map(member => [member.userId, member.displayName ?? member.email])
  )
  const options = [...namesById].map(([value, label]) => ({ value, label }))
  const keepsAnotherRole = beacon.roles.length > 1

  return (
    <RequestDialog
      title={t('people.transfer.action')}
      text={keepsAnotherRole ? t('people.transfer.textStaying') : t('people.transfer.textLeaving')}
      confirmLabel={t('people.transfer.confirm')}
      canConfirm={userId !== null}
      send={() => transferBeacon({ beaconId: beacon.id, userId })}
      onDone={keepsAnotherRole ? onClose : navigation.popToTop}
      onClose={onClose}
    >
      {options.length > 0 ? (
        <Choices options={options} value={userId} onChange={setUserId} />
      ) : (
        <Notice icon="account-outline" text={t('people.transfer.nobody')} />
      )}
    </RequestDialog>
  )
}
