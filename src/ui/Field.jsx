import { View } from 'react-native'
import { Text, TextInput } from 'react-native-paper'

import { useStyles } from '../styles/useStyles'

/** A text input with its label, and under it the `problem` or else the `hint`. */
export default function Field({ label, hint, problem, ...inputProps }) {
  const styles = useStyles(stylesFor)
  const note = problem ?? hint

  return (
    <View>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        error={Boolean(problem)}
        style={styles.input}
        outlineStyle={styles.outline}
        {...inputProps}
      />
      {note && (
        <Text
          variant="bodyMedium"
          aria-live="polite"
          style={[styles.note, problem && styles.problem]}
        >
          {note}
        </Text>
      )}
    </View>
  )
}

function stylesFor({ colors, grid }) {
  return {
    input: { backgroundColor: colors.surface },
    outline: { borderRadius: grid(1.5) },
    note: { color: colors.softText, paddingHorizontal: grid(2), paddingTop: grid(0.5) },
    problem: { color: colors.alertText }
  }
}
