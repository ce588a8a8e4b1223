import { StyleSheet } from 'react-native'
import { IconButton, useTheme } from 'react-native-paper'

export default function TopBarButton({ icon, label, onPress }) {
  const { colors } = useTheme()

  return (
    <IconButton
      icon={icon}
      iconColor={colors.onHeader}
      accessibilityLabel={label}
      style={styles.button}
      onPress={() => onPress()}
    />
  )
}

const styles = StyleSheet.create({
  button: { width: 48, height: 48, borderRadius: 24, margin: 0 }
})
