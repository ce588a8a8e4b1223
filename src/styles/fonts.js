// Each family is a file name in assets/fonts, for Android, and its PostScript name, for iOS.
const regular = { fontFamily: 'Roboto-Regular', fontWeight: '400' }
const medium = { fontFamily: 'Roboto-Medium', fontWeight: '500' }
const slab = { fontFamily: 'RobotoSlab-SemiBold', fontWeight: '600' }
const mono = { fontFamily: 'RobotoMono-Medium', fontWeight: '500' }

function sized(face, fontSize, lineHeight) {
  return { ...face, fontSize, lineHeight, letterSpacing: 0 }
}

export const faces = { regular, medium, slab, mono }

export const textVariants = {
  default: regular,
  displayLarge: sized(slab, 48, 62),
  displayMedium: sized(slab, 40, 52),
  displaySmall: sized(slab, 32, 42),
  headlineLarge: sized(slab, 28, 36),
  headlineMedium: sized(slab, 24, 32),
  headlineSmall: sized(slab, 22, 30),
  titleLarge: sized(slab, 20, 26),
  titleMedium: sized(medium, 18, 24),
  titleSmall: sized(medium, 16, 22),
  bodyLarge: sized(regular, 16, 22),
  bodyMedium: sized(regular, 14, 20),
  bodySmall: sized(regular, 13, 18),
  labelLarge: sized(medium, 16, 20),
  labelMedium: sized(medium, 14, 20),
  labelSmall: sized(medium, 12, 16)
}

/** Text in the header and in pinned bars grows this much at most, to leave room for the rest. */
export const PINNED_TEXT_MAX_SCALE = 1.3
