import { initialWindowMetrics } from 'react-native-safe-area-context'

import { appState } from './appState'
import { buildSettings } from './buildSettings'
import { clock } from './clock'
import { createConnection } from './connection'
import { dialer } from './dialer'
import GoogleMap from './GoogleMap'
import { keychain } from './keychain'
import { readLocale } from './locale'
import { sharing } from './sharing'
import { storage } from './storage'

/** The real services. docs/architecture.md says what the app expects of each. */
export function createPhoneServices({ apiUrl = buildSettings.apiUrl } = {}) {
  return {
    apiUrl,
    seaRescueNumber: buildSettings.seaRescueNumber,
    appState,
    clock,
    connection: createConnection(apiUrl),
    dialer,
    keychain,
    locale: readLocale(),
    sharing,
    signInProviders: {},
    storage,
    windowMetrics: initialWindowMetrics,
    MapView: GoogleMap
  }
}
