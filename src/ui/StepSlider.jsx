import Slider from '@react-native-community/slider'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import RoundButton from './RoundButton'

/** Picks one of `steps`. The buttons serve wet fingers and screen readers, which a slider does not. */
export default function StepSlider({ label, steps, value, disabled, onChange }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const below = steps.filter(step => step < value)
  const above = steps.filter(step => step > value)
  const ink = disabled ? colors.softText : colors.primary

  return (
    <View style={styles.row}>
      <RoundButton
        icon="minus"
        label={t('common.decrease', { label })}
        disabled={disabled || below.length === 0}
        onPress={() => onChange(below.at(-1))}
      />
      <View aria-hidden style={styles.track}>
        <Slider
          testID={label}
          minimumValue={0}
          maximumValue={steps.length - 1}
          step={1}
          tapToSeek
          value={below.length}
          disabled={disabled}
          thumbTintColor={ink}
          minimumTrackTintColor={ink}
          maximumTrackTintColor={`${colors.softText}55`}
          style={styles.slider}
          onValueChange={index => onChange(steps[index])}
        />
      </View>
      <RoundButton
        icon="plus"
        label={t('common.increase', { label })}
        disabled={disabled || above.length === 0}
        onPress={() => onChange(above[0])}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  track: { flex: 1 },
  slider: { height: 48 }
})
