import { createAppState } from '../../standIns/appState'
import { createBackgroundWatch } from '../../standIns/backgroundWatch'
import { createConnection } from '../../standIns/connection'
import { createDialer } from '../../standIns/dialer'
import { createKeychain } from '../../standIns/keychain'
import { createNotifier } from '../../standIns/notifier'
import { createPermissions } from '../../standIns/permissions'
import { createFakePush } from '../../standIns/push'
import { createStorage } from '../../standIns/storage'
import StubMap from '../../standIns/StubMap'

/** A stand-in for every service. The phone shares the fake server's clock. */
export function createTestPhone(server, changes) {
  return {
    apiUrl: server.url,
    platform: 'android',
    seaRescueNumber: '196',
    supportContact: 'support@example.org',
    appState: createAppState(),
    backgroundWatch: createBackgroundWatch(),
    clock: server.clock,
    connection: createConnection(),
    dialer: createDialer(),
    keychain: createKeychain(),
    locale: { language: 'en', country: 'FR', timeZone: 'Europe/Paris' },
    notifier: createNotifier(),
    permissions: createPermissions(),
    push: createFakePush(),
    sharing: { shareText: jest.fn(async () => {}) },
    signInProviders: {},
    storage: createStorage(),
    windowMetrics: {
      frame: { x: 0, y: 0, width: 390, height: 844 },
      insets: { top: 47, bottom: 34, left: 0, right: 0 }
    },
    MapView: StubMap,
    ...changes
  }
}
