import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useServices } from '../../../services'
import { selectAreNotificationsAllowed } from '../../../store/push'
import { Notice } from '../../../ui'

/** Why push does not count as a channel on this phone, if it does not. */
export default function PushLimit() {
  const { t } = useTranslation()
  const { backgroundWatch, permissions } = useServices()
  const areAllowed = useSelector(selectAreNotificationsAllowed)

  if (!areAllowed) {
    return (
      <Notice
        icon="cellphone-off"
        text={t('channels.notificationsRefused')}
        onPress={permissions.openSettings}
      />
    )
  }
  if (backgroundWatch.isAvailable) return null
  return <Notice icon="cellphone-information" text={t('channels.pushOnlyWhileOpen')} />
}
