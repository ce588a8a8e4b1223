import { Text, useTheme } from 'react-native-paper'

export default function SectionTitle({ children }) {
  const { colors } = useTheme()

  return (
    <Text variant="labelMedium" role="heading" style={{ color: colors.primary }}>
      {children}
    </Text>
  )
}
