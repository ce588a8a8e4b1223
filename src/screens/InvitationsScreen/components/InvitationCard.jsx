import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'

import { useAnswerInvitationMutation } from '../../../store/api'
import { ActionButton, ButtonRow, Panel, SoftText } from '../../../ui'
import RequestDialog from '../../components/RequestDialog'
import RequestProblem from '../../components/RequestProblem'

export default function InvitationCard({ invitation, onAccepted }) {
  const { t } = useTranslation()
  const [accept, accepting] = useAnswerInvitationMutation()
  const [decline] = useAnswerInvitationMutation()
  const [isDeclining, setIsDeclining] = useState(false)

  const { id, role, beaconName } = invitation
  const name = invitation.ownerName ?? t('common.someone')

  async function handleAccept() {
    const { error } = await accept({ id, answer: 'accept' })
    if (!error) onAccepted()
  }

  return (
    <Panel isPadded>
      <Text variant="titleLarge">{beaconName}</Text>
      <Text variant="bodyLarge">{t(`invitations.${role}.ask`, { name })}</Text>
      <SoftText>{t(`invitations.${role}.meaning`)}</SoftText>
      <RequestProblem error={accepting.error} />
      <ButtonRow>
        <ActionButton
          tone="tonal"
          label={t('invitations.decline')}
          onPress={() => setIsDeclining(true)}
        />
        <ActionButton
          label={t('invitations.accept')}
          isBusy={accepting.isLoading}
          onPress={handleAccept}
        />
      </ButtonRow>
      {isDeclining && (
        <RequestDialog
          title={t('invitations.declineTitle')}
          text={t('invitations.declineText', { name })}
          confirmLabel={t('invitations.decline')}
          send={() => decline({ id, answer: 'decline' })}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </Panel>
  )
}
