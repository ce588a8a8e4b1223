import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useInviteMutation } from '../../../store/api'
import { Field, Panel, ToggleRow } from '../../../ui'
import RequestDialog from '../../components/RequestDialog'

export default function InviteDialog({ memberRole, beacon, onClose }) {
  const { t } = useTranslation()
  const [invite] = useInviteMutation()
  const [email, setEmail] = useState('')
  const [isSelf, setIsSelf] = useState(false)
  const invitee = isSelf ? { isSelf } : { email }

  return (
    <RequestDialog
      title={t(`people.${memberRole}.invite`)}
      confirmLabel={isSelf ? t('common.confirm') : t('people.sendInvitation')}
      send={() => invite({ beaconId: beacon.id, role: memberRole, ...invitee })}
      onClose={onClose}
    >
      {!beacon.roles.includes(memberRole) && (
        <Panel>
          <ToggleRow title={t(`people.${memberRole}.myself`)} value={isSelf} onChange={setIsSelf} />
        </Panel>
      )}
      {!isSelf && (
        <Field
          label={t('profile.email.label')}
          hint={t('people.emailHint')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          defaultValue={email}
          onChangeText={setEmail}
        />
      )}
    </RequestDialog>
  )
}
