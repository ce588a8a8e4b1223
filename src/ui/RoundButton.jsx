import { StyleSheet } from 'react-native'
import { IconButton, useTheme } from 'react-native-paper'

/** An icon with a 48-point target. `label` is for screen readers. */
export default function RoundButton({ icon, label, isOnHeader, disabled, onPress }) {
  const { colors } = useTheme()

  return (
    <IconButton
      icon={icon}
      iconColor={isOnHeader ? colors.onHeader : colors.text}
      accessibilityLabel={label}
      disabled={disabled}
      style={styles.button}
      onPress={() => onPress()}
    />
  )
}

const styles = StyleSheet.create({
  button: { width: 48, height: 48, borderRadius: 24, margin: 0 }
})
