import { View } from 'react-native'
import { Icon, Text } from 'react-native-paper'

import { useStyles } from '../styles/useStyles'
import { useTone } from '../styles/useTone'

export default function Badge({ icon, label, tone }) {
  const styles = useStyles(stylesFor)
  const { fill, ink } = useTone(tone)

  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <Icon source={icon} size={18} color={ink} />
      <Text variant="labelMedium" style={{ color: ink }}>
        {label}
      </Text>
    </View>
  )
}

function stylesFor({ grid, corner }) {
  return {
    badge: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: grid(0.5),
      borderRadius: corner,
      paddingVertical: grid(0.5),
      paddingLeft: grid(1),
      paddingRight: grid(1.5)
    }
  }
}
