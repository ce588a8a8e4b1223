import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useInvitationsQuery } from '../../../store/api'
import { Notice } from '../../../ui'
import EmailCodeNotice from '../../components/EmailCodeNotice'
import { usePolled } from '../../hooks/usePolled'

export default function HomeNotices() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: invitations = [] } = usePolled(useInvitationsQuery)

  return (
    <>
      <EmailCodeNotice isBanner />
      {invitations.length > 0 && (
        <Notice
          isBanner
          tone="tonal"
          icon="email-outline"
          text={t('home.invitationsWaiting', { count: invitations.length })}
          onPress={() => navigation.navigate('Invitations')}
        />
      )}
    </>
  )
}
