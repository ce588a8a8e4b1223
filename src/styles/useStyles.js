import { useMemo } from 'react'
import { StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'

/** A component's styles, built from the current theme by `stylesFor(theme)`. */
export function useStyles(stylesFor) {
  const theme = useTheme()
  return useMemo(() => StyleSheet.create(stylesFor(theme)), [stylesFor, theme])
}
