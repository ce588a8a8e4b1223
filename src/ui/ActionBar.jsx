import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../styles/useStyles'

/** A screen's main buttons, pinned above the bottom inset. */
export default function ActionBar({ children }) {
  const styles = useStyles(stylesFor)
  const { bottom } = useSafeAreaInsets()

  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <View style={styles.buttons}>{children}</View>
    </View>
  )
}

function stylesFor({ colors, grid }) {
  return {
    bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.line },
    buttons: { gap: grid(1), paddingHorizontal: grid(2), paddingVertical: grid(1.5) }
  }
}
