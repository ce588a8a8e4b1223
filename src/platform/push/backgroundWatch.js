import { AppRegistry, Platform } from 'react-native'
import notifee, { AndroidImportance } from 'react-native-notify-kit'

import { untilItWorks } from '../../tools/backOff'
import { ANDROID_NOTIFICATION } from './notifier'

const WATCHING_KEY = 'watching:1'

/** Android's foreground service, which keeps a referent's push socket open while the app is closed. */
export function createBackgroundWatch({ push, keychain, storage, clock, t }) {
  let endTask = () => {}

  async function start() {
    const channelId = await notifee.createChannel({
      id: 'watch',
      name: t('notifications.watchChannel'),
      importance: AndroidImportance.LOW
    })
    await notifee.displayNotification({
      id: 'watch',
      title: t('notifications.watchTitle'),
      body: t('notifications.watchText'),
      android: { ...ANDROID_NOTIFICATION, channelId, asForegroundService: true, ongoing: true }
    })
    await storage.setItem(WATCHING_KEY, 'true')
  }

  async function stop() {
    endTask()
    await notifee.stopForegroundService()
    await storage.removeItem(WATCHING_KEY)
  }

  // The service lasts, and timers run in the background, for as long as this has not returned.
  async function keepWatch() {
    const stopped = new Promise(resolve => (endTask = resolve))
    const session = await untilItWorks(clock, keychain.read)
    if (!session) return stop()

    const stopListening = push.onSessionEnded(stop)
    push.register(session.token)
    await stopped
    stopListening()
  }

  async function resumeWatch() {
    if (await storage.getItem(WATCHING_KEY)) await start()
  }

  return {
    isAvailable: Platform.OS === 'android',
    start,
    stop,

    /** For the entry point. RestartReceiver.kt runs ResumeWatch after a reboot or an update. */
    registerTasks() {
      notifee.registerForegroundService(keepWatch)
      AppRegistry.registerHeadlessTask('ResumeWatch', () => resumeWatch)
    }
  }
}
