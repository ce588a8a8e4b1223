import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper'

import { darkColors, lightColors } from './colors'
import { textVariants } from './fonts'

const GRID_POINTS = 8

export const lightTheme = buildTheme(MD3LightTheme, lightColors)
export const darkTheme = buildTheme(MD3DarkTheme, darkColors)

function buildTheme(base, colors) {
  return {
    ...base,
    colors: { ...colors, ...materialRoles(colors) },
    fonts: textVariants,
    grid: steps => steps * GRID_POINTS,
    corner: 16,
    mapLook: { isDark: base.dark, ink: colors.primary, wash: `${colors.primary}1A` }
  }
}

// Every Material role is set, so that none of Paper's default purple can show.
function materialRoles(colors) {
  const { primary, onPrimary, tonal, onTonal, surface, line, text, softText } = colors
  return {
    primaryContainer: tonal,
    onPrimaryContainer: onTonal,
    secondary: primary,
    onSecondary: onPrimary,
    secondaryContainer: tonal,
    onSecondaryContainer: onTonal,
    tertiary: primary,
    onTertiary: onPrimary,
    tertiaryContainer: tonal,
    onTertiaryContainer: onTonal,
    onBackground: text,
    onSurface: text,
    surfaceVariant: line,
    onSurfaceVariant: softText,
    surfaceDisabled: line,
    onSurfaceDisabled: softText,
    error: colors.alertText,
    onError: surface,
    errorContainer: colors.alert,
    onErrorContainer: colors.onAlert,
    outline: softText,
    outlineVariant: line,
    inverseSurface: text,
    inverseOnSurface: surface,
    inversePrimary: tonal,
    shadow: '#000000',
    scrim: '#000000',
    backdrop: '#00000099',
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface
    }
  }
}
