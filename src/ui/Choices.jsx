import { View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'

import { useStyles } from '../styles/useStyles'

/** One of a few options, each a `{ value, label }`. */
export default function Choices({ options, value: chosen, onChange }) {
  const { colors } = useTheme()
  const styles = useStyles(stylesFor)

  return (
    <View role="radiogroup">
      {options.map(({ value, label }) => (
        <TouchableRipple
          key={value}
          role="radio"
          aria-checked={value === chosen}
          onPress={() => onChange(value)}
        >
          <View style={styles.option}>
            <Icon
              source={value === chosen ? 'radiobox-marked' : 'radiobox-blank'}
              size={24}
              color={colors.primary}
            />
            <Text variant="bodyLarge" style={styles.label}>
              {label}
            </Text>
          </View>
        </TouchableRipple>
      ))}
    </View>
  )
}

function stylesFor({ grid }) {
  return {
    option: { flexDirection: 'row', alignItems: 'center', gap: grid(1.5), minHeight: grid(6) },
    label: { flex: 1 }
  }
}
