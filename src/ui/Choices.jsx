import { RadioButton } from 'react-native-paper'

import { useStyles } from '../styles/useStyles'

/** One of a few options, each a `{ value, label }`. */
export default function Choices({ options, value, onChange }) {
  const styles = useStyles(stylesFor)

  return (
    <RadioButton.Group value={value} onValueChange={onChange}>
      {options.map(option => (
        <RadioButton.Item
          key={option.value}
          value={option.value}
          label={option.label}
          mode="android"
          position="leading"
          style={styles.option}
          labelStyle={styles.label}
        />
      ))}
    </RadioButton.Group>
  )
}

function stylesFor({ grid }) {
  return {
    option: { paddingHorizontal: 0, gap: grid(1) },
    label: { textAlign: 'left' }
  }
}
