import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons'

/** Draws Paper's icons. Each stands beside words or in a labelled button, so screen readers skip it. */
export default function Glyph({ name, color, size }) {
  return <MaterialDesignIcons aria-hidden name={name} color={color} size={size} />
}
