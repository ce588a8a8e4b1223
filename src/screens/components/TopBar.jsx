import { View } from 'react-native'
import { Text } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { PINNED_TEXT_MAX_SCALE } from '../../styles/fonts'
import { useStyles } from '../../styles/useStyles'

export default function TopBar({ title, subtitle, isAlert, left, right }) {
  const styles = useStyles(stylesFor)
  const { top } = useSafeAreaInsets()
  const textProps = {
    numberOfLines: 2,
    maxFontSizeMultiplier: PINNED_TEXT_MAX_SCALE,
    style: styles.text
  }

  return (
    <View style={[styles.bar, isAlert && styles.alertBar, { paddingTop: top }]}>
      <View style={styles.side}>{left}</View>
      <View style={styles.titles}>
        <Text variant="titleLarge" role="heading" {...textProps}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="bodyMedium" {...textProps}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.side}>{right}</View>
    </View>
  )
}

function stylesFor({ colors, grid }) {
  return {
    bar: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.header },
    alertBar: { backgroundColor: colors.alert },
    side: { width: grid(6.5), alignItems: 'center' },
    titles: {
      flex: 1,
      justifyContent: 'center',
      minHeight: grid(7.5),
      paddingVertical: grid(0.75)
    },
    text: { color: colors.onHeader, textAlign: 'center' }
  }
}
