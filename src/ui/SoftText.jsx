import { Text, useTheme } from 'react-native-paper'

export default function SoftText({ style, ...textProps }) {
  const { colors } = useTheme()
  return <Text variant="bodyMedium" {...textProps} style={[{ color: colors.softText }, style]} />
}
