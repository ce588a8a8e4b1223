import { View } from 'react-native'
import { Avatar, Text, useTheme } from 'react-native-paper'

import { useStyles } from '../styles/useStyles'
import SoftText from './SoftText'

export default function EmptyState({ icon, title, text, children }) {
  const { colors } = useTheme()
  const styles = useStyles(stylesFor)

  return (
    <View style={styles.root}>
      <Avatar.Icon icon={icon} size={112} color={colors.onTonal} style={styles.picture} />
      <Text variant="headlineMedium" role="heading" style={styles.centred}>
        {title}
      </Text>
      <SoftText variant="bodyLarge" style={styles.centred}>
        {text}
      </SoftText>
      {children && <View style={styles.more}>{children}</View>}
    </View>
  )
}

function stylesFor({ colors, grid }) {
  return {
    root: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: grid(1.5),
      padding: grid(3)
    },
    picture: { backgroundColor: colors.tonal },
    centred: { textAlign: 'center' },
    more: { alignSelf: 'stretch', gap: grid(1.5), marginTop: grid(1) }
  }
}
