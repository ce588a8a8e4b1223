import { Pressable, View } from 'react-native'

import { useStyles } from '../styles/useStyles'

/** A Material 3 switch with a 48-point target. Paper's is the system's, which is far smaller. */
export default function Toggle({ label, value, disabled, onChange }) {
  const styles = useStyles(stylesFor)

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      style={({ pressed }) => [styles.target, (pressed || disabled) && styles.faded]}
      onPress={() => onChange(!value)}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Pressable>
  )
}

function stylesFor({ colors, grid }) {
  return {
    target: { justifyContent: 'center', minHeight: grid(6) },
    faded: { opacity: 0.5 },
    track: { width: 52, borderRadius: 16, padding: 4, backgroundColor: colors.line },
    trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
    thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.softText },
    thumbOn: { backgroundColor: colors.onPrimary }
  }
}
