import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from 'react-native-paper'

import { useStyles } from '../../../styles/useStyles'
import { batteryWords } from '../../../tools/beaconWords'
import { SoftText } from '../../../ui'
import PersonAvatar from '../../components/PersonAvatar'

export default function WearerHeading({ beacon }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const battery = batteryWords(t, beacon.batteryPct).toLowerCase()

  return (
    <View style={styles.heading}>
      <PersonAvatar person={beacon.wearer} size={56} />
      <View style={styles.words}>
        <Text variant="titleLarge">{beacon.wearer?.displayName ?? t('alert.wearerUnknown')}</Text>
        <SoftText>{t('alert.beaconAndBattery', { name: beacon.name, battery })}</SoftText>
      </View>
    </View>
  )
}

function stylesFor({ grid }) {
  return {
    heading: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: grid(2),
      paddingHorizontal: grid(2),
      paddingVertical: grid(1.5)
    },
    words: { flex: 1 }
  }
}
