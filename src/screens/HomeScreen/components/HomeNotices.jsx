import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useInvitationsQuery } from '../../../store/api'
import { selectBeacons } from '../../../store/cache'
import { selectAreNotificationsAllowed } from '../../../store/push'
import { Notice } from '../../../ui'
import EmailCodeNotice from '../../components/EmailCodeNotice'
import { usePolled } from '../../hooks/usePolled'

export default function HomeNotices() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: invitations = [] } = usePolled(useInvitationsQuery)
  const areNotificationsAllowed = useSelector(selectAreNotificationsAllowed)
  const followed = useSelector(selectBeacons)?.find(beacon => beacon.roles.includes('referent'))

  return (
    <>
      <EmailCodeNotice isBanner />
      {followed && !areNotificationsAllowed && (
        <Notice
          isBanner
          icon="bell-off-outline"
          text={t('home.notificationsRefused')}
          onPress={() => navigation.navigate('Channels', { beaconId: followed.id })}
        />
      )}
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
