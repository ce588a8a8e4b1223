import { View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'

import { useStyles } from '../styles/useStyles'

/** `Choices` side by side. Paper's segments are too small to tap, and cut their labels short. */
export default function Segments({ options, value: chosen, disabled, onChange }) {
  const { colors } = useTheme()
  const styles = useStyles(stylesFor)

  return (
    <View role="radiogroup" style={[styles.group, disabled && styles.faded]}>
      {options.map(({ value, label }) => (
        <TouchableRipple
          key={value}
          role="radio"
          aria-checked={value === chosen}
          disabled={disabled}
          style={[styles.segment, value === chosen && styles.chosen]}
          onPress={() => onChange(value)}
        >
          <View style={styles.content}>
            {value === chosen && <Icon source="check" size={18} color={colors.onTonal} />}
            <Text variant="labelMedium" style={styles.label}>
              {label}
            </Text>
          </View>
        </TouchableRipple>
      ))}
    </View>
  )
}

function stylesFor({ colors, grid }) {
  return {
    group: {
      flexDirection: 'row',
      borderColor: colors.softText,
      borderRadius: grid(3),
      borderWidth: 1,
      overflow: 'hidden'
    },
    faded: { opacity: 0.5 },
    segment: { flex: 1, justifyContent: 'center', minHeight: grid(6) },
    chosen: { backgroundColor: colors.tonal },
    content: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: grid(0.5),
      padding: grid(1)
    },
    label: { flexShrink: 1, textAlign: 'center' }
  }
}
