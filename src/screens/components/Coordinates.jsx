import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'

import { formatPosition, splitPosition } from '../../../rules/coordinates'
import { faces } from '../../styles/fonts'

// Any larger, and a line would break in the middle of a number on a small phone.
const MAX_TEXT_SCALE = 1.1

export default function Coordinates({ position, isLarge }) {
  const { t } = useTranslation()
  const spokenAngles = splitPosition(position).map(({ degrees, minutes, hemisphere }) =>
    t('position.spoken', {
      degrees: Number(degrees),
      minutes: Number(minutes),
      hemisphere: t(`position.hemispheres.${hemisphere}`)
    })
  )

  return (
    <Text
      selectable
      accessibilityLabel={spokenAngles.join(', ')}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[faces.mono, isLarge ? styles.large : styles.normal]}
    >
      {formatPosition(position).join('\n')}
    </Text>
  )
}

const styles = StyleSheet.create({
  normal: { fontSize: 22, lineHeight: 30 },
  large: { fontSize: 26, lineHeight: 36 }
})
