import { Children } from 'react'
import { View } from 'react-native'

import { useStyles } from '../styles/useStyles'

/** Buttons side by side, of equal width. */
export default function ButtonRow({ children }) {
  const styles = useStyles(stylesFor)

  return (
    <View style={styles.row}>
      {Children.map(children, child => child && <View style={styles.cell}>{child}</View>)}
    </View>
  )
}

function stylesFor({ grid }) {
  return {
    row: { flexDirection: 'row', alignItems: 'center', gap: grid(1) },
    cell: { flex: 1 }
  }
}
