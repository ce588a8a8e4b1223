import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { InfoRow, Section } from '../../../ui'
import SignOutDialog from '../../components/SignOutDialog'
import DeleteAccountDialog from './DeleteAccountDialog'

export default function AccountSection() {
  const { t } = useTranslation()
  const [dialog, setDialog] = useState(null)
  const close = () => setDialog(null)

  return (
    <>
      <Section title={t('profile.account')}>
        <InfoRow
          icon="logout"
          title={t('profile.signOut.action')}
          onPress={() => setDialog('signOut')}
        />
        <InfoRow
          icon="delete-outline"
          title={t('profile.delete.action')}
          onPress={() => setDialog('delete')}
        />
      </Section>
      {dialog === 'signOut' && <SignOutDialog onClose={close} />}
      {dialog === 'delete' && <DeleteAccountDialog onClose={close} />}
    </>
  )
}
