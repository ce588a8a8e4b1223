import { useTheme } from 'react-native-paper'

/** A fill, the ink that reads well on it and, for outlined tones, an edge. */
export function useTone(name) {
  const { colors } = useTheme()
  const tones = {
    primary: { fill: colors.primary, ink: colors.onPrimary },
    tonal: { fill: colors.tonal, ink: colors.onTonal },
    muted: { fill: colors.line, ink: colors.softText },
    fresh: { fill: colors.fresh, ink: colors.onFresh },
    warning: { fill: colors.warning, ink: colors.onWarning },
    offline: { fill: colors.offline, ink: colors.onOffline },
    alert: { fill: colors.alert, ink: colors.onAlert },
    onAlert: { fill: colors.onAlert, ink: colors.alert },
    outline: { fill: colors.surface, ink: colors.text, edge: colors.softText },
    alertOutline: { fill: colors.surface, ink: colors.alertText, edge: colors.alertText }
  }
  return tones[name]
}
