import { Button, StyleSheet, View } from 'react-native'

/** A scanner with a button for each QR code that it can be shown. */
export function createScanner({ serial, code }) {
  return function Scanner({ onRead }) {
    return (
      <View style={styles.camera}>
        <Button
          color="teal"
          title="Aim at the box"
          onPress={() => onRead(`vigie://link?serial=${serial}&code=${code}`)}
        />
        <Button
          color="teal"
          title="Aim at a poster"
          onPress={() => onRead('https://example.org')}
        />
      </View>
    )
  }
}

const styles = StyleSheet.create({
  camera: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 16 }
})
