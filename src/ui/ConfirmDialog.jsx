import { useIsFocused } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, ScrollView } from 'react-native'
import { Button, Dialog, Portal, Text } from 'react-native-paper'

import { useStyles } from '../styles/useStyles'
import Problem from './Problem'

/** Shown for as long as it is rendered. `problem` says why the last confirmation failed. */
export default function ConfirmDialog({
  title,
  text,
  confirmLabel,
  cancelLabel,
  canConfirm = true,
  isBusy,
  problem,
  onConfirm,
  onCancel,
  children
}) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)

  // A portal is above every screen, and must not cover an alert that opens over its own.
  const isFocused = useIsFocused()
  if (!isFocused) return null

  return (
    <Portal>
      <KeyboardAvoidingView behavior="height" style={styles.aboveKeyboard}>
        <Dialog visible onDismiss={onCancel} style={styles.dialog}>
          <Dialog.Title>{title}</Dialog.Title>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {text && <Text variant="bodyLarge">{text}</Text>}
            {children}
            <Problem text={problem} />
          </ScrollView>
          <Dialog.Actions style={styles.actions}>
            <Button contentStyle={styles.button} onPress={() => onCancel()}>
              {cancelLabel ?? t('common.cancel')}
            </Button>
            <Button
              mode="contained"
              contentStyle={styles.button}
              loading={isBusy}
              disabled={isBusy || !canConfirm}
              onPress={() => onConfirm()}
            >
              {confirmLabel}
            </Button>
          </Dialog.Actions>
        </Dialog>
      </KeyboardAvoidingView>
    </Portal>
  )
}

function stylesFor({ grid, corner }) {
  return {
    aboveKeyboard: { flex: 1 },
    dialog: { borderRadius: corner, marginHorizontal: grid(2), maxHeight: '92%' },
    content: { gap: grid(1.5), paddingHorizontal: grid(3) },
    actions: { flexWrap: 'wrap', rowGap: grid(1), paddingTop: grid(2), paddingBottom: grid(2) },
    button: { minHeight: grid(6), paddingHorizontal: grid(1) }
  }
}
