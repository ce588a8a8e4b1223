import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useServices } from '../../../services'
import { selectProfile } from '../../../store/cache'
import { ActionButton, EmptyState, InfoRow, Panel } from '../../../ui'

export default function NoInvitation() {
  const { t } = useTranslation()
  const { sharing } = useServices()
  const navigation = useNavigation()
  const email = useSelector(selectProfile)?.email

  if (!email) {
    return (
      <EmptyState
        icon="email-alert-outline"
        title={t('invitations.none')}
        text={t('invitations.needsEmail')}
      >
        <ActionButton label={t('profile.title')} onPress={() => navigation.navigate('Profile')} />
      </EmptyState>
    )
  }

  return (
    <EmptyState
      icon="email-outline"
      title={t('invitations.none')}
      text={t('invitations.giveAddress')}
    >
      <Panel>
        <InfoRow icon="at" title={email} />
      </Panel>
      <ActionButton
        tone="tonal"
        icon="share-variant-outline"
        label={t('invitations.shareAddress')}
        onPress={() => sharing.shareText(t('invitations.sharedText', { email }))}
      />
    </EmptyState>
  )
}
