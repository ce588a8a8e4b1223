import { initialWindowMetrics } from 'react-native-safe-area-context'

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
import QrScanner from './QrScanner'
import { sharing } from './sharing'
import { signInProviders } from './signInProviders'
import { storage } from './storage'

/** The real services. docs/architecture.md says what the app expects of each. */
export function createPhoneServices({ apiUrl = buildSettings.apiUrl } = {}) {
  return {
    apiUrl,
    seaRescueNumber: buildSettings.seaRescueNumber,
    supportContact: buildSettings.supportContact,
    appState,
    clock,
    connection: createConnection(apiUrl),
    dialer,
    keychain,
    locale: readLocale(),
    permissions,
    photoPicker,
    sharing,
    signInProviders,
    storage,
    windowMetrics: initialWindowMetrics,
    MapView: GoogleMap,
    Scanner: QrScanner
  }
}
