import { Platform } from 'react-native'
import { initialWindowMetrics } from 'react-native-safe-area-context'

import { createI18n } from '../i18n'
import { appState } from './appState'
import { buildSettings } from './buildSettings'
import { clock } from './clock'
import { createConnection } from './connection'
import { dialer } from './dialer'
import GoogleMap from './GoogleMap'
import { keychain } from './keychain'
import { readLocale } from './locale'
import { permissions } from './permissions'
import { photoPicker } from './photoPicker'
import { createBackgroundWatch } from './push/backgroundWatch'
import { createNotifier } from './push/notifier'
import { createPushService } from './push/pushService'
import QrScanner from './QrScanner'
import { sharing } from './sharing'
import { signInProviders } from './signInProviders'
import { storage } from './storage'

/** The real services. docs/architecture.md says what the app expects of each. */
export function createPhoneServices({ apiUrl = buildSettings.apiUrl } = {}) {
  const locale = readLocale()
  const { t } = createI18n(locale.language)
  const connection = createConnection(apiUrl)
  const notifier = createNotifier(t)
  const push = createPushService({ apiUrl, appState, clock, connection, notifier })

  return {
    apiUrl,
    platform: Platform.OS,
    seaRescueNumber: buildSettings.seaRescueNumber,
    supportContact: buildSettings.supportContact,
    appState,
    backgroundWatch: createBackgroundWatch({ push, keychain, storage, clock, t }),
    clock,
    connection,
    dialer,
    keychain,
    locale,
    notifier,
    permissions,
    photoPicker,
    push,
    sharing,
    signInProviders,
    storage,
    windowMetrics: initialWindowMetrics,
    MapView: GoogleMap,
    Scanner: QrScanner
  }
}
