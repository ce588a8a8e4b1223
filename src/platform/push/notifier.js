import escapeHtml from 'escape-html'
import { Platform } from 'react-native'
import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType
} from 'react-native-notify-kit'

import { lightColors } from '../../styles/colors'

const ALERT_CHANNEL = 'alerts'
const LONG_VIBRATION = [100, 800, 300, 800, 300, 800]

export const ANDROID_NOTIFICATION = { smallIcon: 'ic_notification', pressAction: { id: 'default' } }

export function createNotifier(t) {
  let lastTap = null
  async function isAllowed() {
    const { authorizationStatus } = await notifee.getNotificationSettings()
    const isBlocked = await notifee.isChannelBlocked(ALERT_CHANNEL)
    return authorizationStatus === AuthorizationStatus.AUTHORIZED && !isBlocked
  }

  return {
    isAllowed,

    /** Resolves with false when the user's settings hide it. A later one replaces its alert's last. */
    async show({ deliveryId, alertId, beaconId, event, title, body }, { keepsRinging }) {
      const channelId = await notifee.createChannel({
        id: ALERT_CHANNEL,
        name: t('notifications.alertChannel'),
        importance: AndroidImportance.HIGH,
        sound: 'default',
        vibrationPattern: LONG_VIBRATION
      })

      const isUrgent = event !== 'closed'
      await notifee.displayNotification({
        id: alertId,
        // The title holds the wearer's name, and on Android the library reads it as HTML.
        title: Platform.OS === 'android' ? escapeHtml(title) : title,
        body,
        data: { deliveryId, alertId, beaconId },
        android: {
          ...ANDROID_NOTIFICATION,
          channelId,
          category: isUrgent ? AndroidCategory.ALARM : AndroidCategory.STATUS,
          color: isUrgent ? lightColors.alert : lightColors.primary,
          importance: AndroidImportance.HIGH,
          visibility: AndroidVisibility.PUBLIC,
          sound: 'default',
          loopSound: isUrgent && keepsRinging
        },
        ios: { sound: 'default', interruptionLevel: isUrgent ? 'timeSensitive' : 'active' }
      })
      return isAllowed()
    },

    dismiss: alertId => notifee.cancelDisplayedNotification(alertId),
    clear: () => notifee.cancelDisplayedNotifications(),

    onTap(listener) {
      async function handleEvent({ type, detail }) {
        const tap = type === EventType.PRESS && alertOf(detail)
        if (!tap) return
        lastTap = tap
        listener(tap)
      }
      notifee.onForegroundEvent(handleEvent)
      notifee.onBackgroundEvent(handleEvent)
    },

    /** The tap that started the app, once. `onTap` may report the same tap too. */
    async takeLaunchTap() {
      const tap = alertOf(await notifee.getInitialNotification())

      // On Android the library keeps any tap as the initial one, even a tap from days ago.
      return tap?.deliveryId === lastTap?.deliveryId ? null : tap
    }
  }
}

function alertOf(detail) {
  const data = detail?.notification?.data
  return data?.alertId ? data : null
}
