import { View } from 'react-native'

import { useStyles } from '../styles/useStyles'

/** A rounded card. Rows bring their own padding; anything else needs `isPadded`. */
export default function Panel({ isPadded, children }) {
  const styles = useStyles(stylesFor)
  return <View style={[styles.panel, isPadded && styles.padded]}>{children}</View>
}

function stylesFor({ colors, grid, corner }) {
  return {
    panel: {
      backgroundColor: colors.surface,
      borderColor: colors.line,
      borderWidth: 1,
      borderRadius: corner,
      overflow: 'hidden'
    },
    padded: { gap: grid(1.25), padding: grid(2) }
  }
}
