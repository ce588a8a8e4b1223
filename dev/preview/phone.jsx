import { createRoot } from 'react-dom/client'

import { DEFAULT_SEA_RESCUE_NUMBER } from '../../rules/emergencyNumbers'
import App from '../../src/App'
import { appState } from '../../src/platform/appState'
import { clock } from '../../src/platform/clock'
import { createPushService } from '../../src/platform/push/pushService'
import { BOXED_BEACON } from '../samples/beacons'
import { createBackgroundWatch } from '../standIns/backgroundWatch'
import ChartMap from '../standIns/ChartMap'
import Chooser from '../standIns/Chooser'
import { createConnection } from '../standIns/connection'
import { createDialer } from '../standIns/dialer'
import { createKeychain } from '../standIns/keychain'
import { createNotifier } from '../standIns/notifier'
import { createPermissions } from '../standIns/permissions'
import { createScanner } from '../standIns/scanner'
import { createStorage } from '../standIns/storage'
import { createTestLogins } from '../standIns/testLogins'
import { photoPicker } from './photoPicker'

function showInPanel(title, text) {
  const detail = { at: Date.now(), title, text }
  window.parent.dispatchEvent(new CustomEvent('phoneEvent', { detail }))
}

const apiUrl = `${location.origin}/api`
const connection = createConnection()
const notifier = createNotifier({ onShow: ({ title }) => showInPanel('Notification', title) })

const followNetworkSwitch = () => connection.setOnline(sessionStorage.network !== 'offline')
window.addEventListener('storage', followNetworkSwitch)
followNetworkSwitch()

// With sessionStorage, each tab is a phone of its own.
const services = {
  apiUrl,
  platform: 'android',
  seaRescueNumber: DEFAULT_SEA_RESCUE_NUMBER,
  supportContact: 'support@example.org',
  appState,
  backgroundWatch: createBackgroundWatch(),
  clock,
  connection,
  dialer: createDialer(number => showInPanel(`Dialled ${number}`)),
  keychain: createKeychain(sessionStorage),
  locale: {
    language: navigator.language.startsWith('fr') ? 'fr' : 'en',
    country: 'FR',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone
  },
  notifier,
  permissions: createPermissions(),
  photoPicker,
  push: createPushService({ apiUrl, appState, clock, connection, notifier }),
  sharing: { shareText: async text => showInPanel('Shared', text) },
  signInProviders: createTestLogins('/identity'),
  storage: createStorage(sessionStorage),
  MapView: ChartMap,
  Scanner: createScanner(BOXED_BEACON)
}

createRoot(document.getElementById('app')).render(
  <>
    <App services={services} />
    <Chooser />
  </>
)
