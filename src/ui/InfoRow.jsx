import { View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'

import { useStyles } from '../styles/useStyles'
import SoftText from './SoftText'

/** A list row. With `onPress` it is a button and ends with a chevron. */
export default function InfoRow({ icon, leading, title, text, trailing, onPress }) {
  const { colors } = useTheme()
  const styles = useStyles(stylesFor)

  const row = (
    <View style={styles.row}>
      {icon && <Icon source={icon} size={24} color={colors.softText} />}
      {leading}
      <View style={styles.words}>
        <Text variant="bodyLarge">{title}</Text>
        {text && <SoftText>{text}</SoftText>}
      </View>
      {trailing}
      {onPress && <Icon source="chevron-right" size={24} color={colors.softText} />}
    </View>
  )

  if (!onPress) return row
  return (
    <TouchableRipple role="button" onPress={() => onPress()}>
      {row}
    </TouchableRipple>
  )
}

function stylesFor({ grid }) {
  return {
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: grid(2),
      minHeight: grid(6),
      paddingHorizontal: grid(2),
      paddingVertical: grid(1.25)
    },
    words: { flex: 1 }
  }
}
