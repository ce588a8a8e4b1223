import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'

import { dialerFailureCleared, selectUndialledNumber } from '../../store/rescue'
import { PINNED_TEXT_MAX_SCALE } from '../../styles/fonts'
import { useStyles } from '../../styles/useStyles'

/** The number in large figures, when the dialer would not open. */
export default function NumberToDial() {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const number = useSelector(selectUndialledNumber)
  const dispatch = useDispatch()

  // The failure belongs to this screen's tap, and must not greet the user at the next alert.
  useEffect(() => () => dispatch(dialerFailureCleared()), [dispatch])

  if (!number) return null
  return (
    <View accessible role="alert" style={styles.box}>
      <Text variant="bodyMedium" maxFontSizeMultiplier={PINNED_TEXT_MAX_SCALE} style={styles.text}>
        {t('calls.dialByHand')}
      </Text>
      <Text variant="displayMedium" maxFontSizeMultiplier={1} style={styles.number}>
        {number}
      </Text>
    </View>
  )
}

function stylesFor({ colors, grid, corner }) {
  return {
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: grid(2),
      backgroundColor: colors.warning,
      borderRadius: corner,
      paddingHorizontal: grid(2),
      paddingVertical: grid(1)
    },
    text: { flex: 1, color: colors.onWarning },
    number: { flexShrink: 1, color: colors.onWarning }
  }
}
