import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { InfoRow, Section } from '../../../ui'
import { useChannels } from '../../hooks/useChannels'

export default function ChannelsSection({ beaconId }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { prefs, silentTypes } = useChannels(beaconId)

  const types = silentTypes.map(type => t(`channels.types.${type}`).toLowerCase()).join(', ')
  const summary = types ? t('channels.offFor', { types }) : t('channels.onForAll')

  return (
    <Section title={t('channels.howYouAreAlerted')}>
      <InfoRow
        icon={types ? 'bell-off-outline' : 'bell-ring-outline'}
        title={t('channels.title')}
        text={prefs && summary}
        onPress={() => navigation.navigate('Channels', { beaconId })}
      />
    </Section>
  )
}
