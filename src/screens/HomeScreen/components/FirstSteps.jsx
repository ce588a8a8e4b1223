import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { ActionButton } from '../../../ui'

export default function FirstSteps() {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <>
      <ActionButton
        icon="plus"
        label={t('home.addBeacon')}
        onPress={() => navigation.navigate('AddBeacon')}
      />
      <ActionButton
        tone="tonal"
        label={t('home.waitingForInvitation')}
        onPress={() => navigation.navigate('Invitations')}
      />
    </>
  )
}
