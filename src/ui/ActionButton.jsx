import { ActivityIndicator, View } from 'react-native'
import { Icon, Text, TouchableRipple } from 'react-native-paper'

import { PINNED_TEXT_MAX_SCALE } from '../styles/fonts'
import { useStyles } from '../styles/useStyles'
import { useTone } from '../styles/useTone'

/** Paper's own button cuts a long label short. This one wraps it. */
export default function ActionButton({
  label,
  icon,
  tone = 'primary',
  isLarge,
  isBusy,
  disabled,
  onPress,
  children
}) {
  const styles = useStyles(stylesFor)
  const { fill, ink, edge = fill } = useTone(disabled ? 'muted' : tone)

  return (
    <TouchableRipple
      role="button"
      borderless
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: fill, borderColor: edge }]}
    >
      <View style={[styles.content, isLarge && styles.largeContent]}>
        {isBusy && <ActivityIndicator aria-hidden color={ink} />}
        {!isBusy && icon && <Icon source={icon} size={22} color={ink} />}
        <Text
          variant={isLarge ? 'titleMedium' : 'labelLarge'}
          maxFontSizeMultiplier={PINNED_TEXT_MAX_SCALE}
          style={[styles.label, { color: ink }]}
        >
          {label}
        </Text>
        {children}
      </View>
    </TouchableRipple>
  )
}

function stylesFor({ grid, corner }) {
  return {
    button: { borderRadius: corner, borderWidth: 2 },
    content: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: grid(1),
      minHeight: grid(6.5),
      padding: grid(0.5)
    },
    largeContent: { minHeight: grid(7.5), paddingHorizontal: grid(1) },
    label: { flexShrink: 1, textAlign: 'center' }
  }
}
