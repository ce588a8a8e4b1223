import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Modal, ScrollView, View } from 'react-native'
import { Icon, Text, useTheme } from 'react-native-paper'

import { useServices } from '../../services'
import { useStyles } from '../../styles/useStyles'
import { ActionBar, ActionButton } from '../../ui'
import { showAlert } from '../showAlert'

/** Covers whatever is on screen when an alert arrives, until the user opens or dismisses it. */
export default function IncomingAlert({ navigation }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(stylesFor)
  const [message, dismiss] = useIncomingMessage(navigation)

  function handleOpen() {
    showAlert(navigation, { id: message.alertId, beaconId: message.beaconId })
    dismiss()
  }

  if (!message) return null
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('alert.title')}
      onRequestClose={dismiss}
    >
      <View style={styles.screen}>
        <ScrollView contentContainerStyle={styles.content}>
          <Icon source="alert" size={104} color={colors.onAlert} />
          <Text variant="headlineLarge" role="alert" style={styles.title}>
            {message.title}
          </Text>
        </ScrollView>
        <ActionBar>
          <ActionButton
            isLarge
            tone="alert"
            icon="map-marker"
            label={t('incoming.open')}
            onPress={handleOpen}
          />
          <ActionButton tone="tonal" label={t('incoming.dismiss')} onPress={dismiss} />
        </ActionBar>
      </View>
    </Modal>
  )
}

function useIncomingMessage(navigation) {
  const { push } = useServices()
  const [message, setMessage] = useState(null)

  useEffect(() => {
    const dropIfAbout = ({ alertId }) =>
      setMessage(shown => (shown?.alertId === alertId ? null : shown))

    function handleMessage(received) {
      if (received.event === 'closed') return dropIfAbout(received)

      // It must not cover the position that the user may be reading out to the operator.
      const route = navigation.getCurrentRoute()
      const isAttendedTo = route?.name === 'Alert' && route.params.beaconId === received.beaconId
      const isLoud = received.event !== 'updated'
      if (isLoud && !isAttendedTo) setMessage(received)
    }

    const subscriptions = [
      push.onMessage(handleMessage),
      // The user has tapped its notification instead.
      navigation.addListener('state', () => dropIfAbout(navigation.getCurrentRoute().params ?? {}))
    ]
    return () => subscriptions.forEach(unsubscribe => unsubscribe())
  }, [navigation, push])

  return [message, () => setMessage(null)]
}

function stylesFor({ colors, grid }) {
  return {
    screen: { flex: 1, backgroundColor: colors.alert },
    content: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: grid(2),
      padding: grid(3),
      paddingTop: grid(8)
    },
    title: { color: colors.onAlert, textAlign: 'center' }
  }
}
