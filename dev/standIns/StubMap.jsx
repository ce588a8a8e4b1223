import { View } from 'react-native'

/** Draws nothing and reports nothing. Tests read its props. */
export default function StubMap(props) {
  return <View testID="map" {...props} />
}
