import { useEffect, useState } from 'react'
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native'

import { createListeners } from '../../src/tools/listeners'

const questions = createListeners()

/** Asks through the `<Chooser>` on screen. Resolves with an option's value, or null if cancelled. */
export function choose(title, options) {
  return new Promise(resolve => questions.tell({ title, options, resolve }))
}

/** Stands in for the sheets that the system shows over the app, such as Google's account list. */
export default function Chooser() {
  const [question, setQuestion] = useState(null)
  useEffect(() => questions.add(setQuestion), [])

  function answer(value) {
    question.resolve(value)
    setQuestion(null)
  }

  if (!question) return null
  return (
    <Modal transparent onRequestClose={() => answer(null)}>
      <View style={styles.backdrop}>
        <View style={styles.sheet}>
          <Text style={styles.title}>{question.title}</Text>
          {[...question.options, { label: 'Cancel', value: null }].map(({ label, hint, value }) => (
            <Pressable
              key={label}
              role="button"
              style={styles.option}
              onPress={() => answer(value)}
            >
              <Text style={styles.label}>{label}</Text>
              {hint && <Text style={styles.hint}>{hint}</Text>}
            </Pressable>
          ))}
        </View>
      </View>
    </Modal>
  )
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', backgroundColor: '#00000099', padding: 16 },
  sheet: { backgroundColor: 'white', borderRadius: 16, padding: 24 },
  title: { color: 'black', fontSize: 18, fontWeight: 'bold', marginBottom: 8 },
  option: { justifyContent: 'center', minHeight: 52 },
  label: { color: 'black', fontSize: 16 },
  hint: { color: 'dimgray' }
})
