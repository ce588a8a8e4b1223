import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useInviteMutation } from '../../../store/api'
import { Panel, ToggleRow } from '../../../ui'
import RequestDialog from '../../components/RequestDialog'

export default function InviteDialog({ memberRole, beacon, onClose }) {
  const { t } = useTranslation()
  const [invite] = useInviteMutation()
  const [isSelf, setIsSelf] = useState(false)

  const emailField = {
    label: t('profile.email.label'),
    hint: t('people.emailHint'),
    inputMode: 'email',
    autoCapitalize: 'none',
    autoCorrect: false
  }

  function send(email) {
    const invitee = isSelf ? { isSelf } : { email }
    return invite({ beaconId: beacon.id, role: memberRole, ...invitee })
  }

  return (
    <RequestDialog
      title={t(`people.${memberRole}.invite`)}
      field={isSelf ? null : emailField}
      confirmLabel={isSelf ? t('common.confirm') : t('people.sendInvitation')}
      send={send}
      onClose={onClose}
    >
      {!beacon.roles.includes(memberRole) && (
        <Panel>
          <ToggleRow title={t(`people.${memberRole}.myself`)} value={isSelf} onChange={setIsSelf} />
        </Panel>
      )}
    </RequestDialog>
  )
}
