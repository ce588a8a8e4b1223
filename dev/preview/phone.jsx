import { createRoot } from 'react-dom/client'

import { DEFAULT_SEA_RESCUE_NUMBER } from '../../rules/emergencyNumbers'
import App from '../../src/App'
import { appState } from '../../src/platform/appState'
import { clock } from '../../src/platform/clock'
import { BOXED_BEACON } from '../samples/beacons'
import ChartMap from '../standIns/ChartMap'
import Chooser from '../standIns/Chooser'
import { createConnection } from '../standIns/connection'
import { createDialer } from '../standIns/dialer'
import { createKeychain } from '../standIns/keychain'
import { createPermissions } from '../standIns/permissions'
import { createFakePush } from '../standIns/push'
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

const followNetworkSwitch = () => connection.setOnline(sessionStorage.network !== 'offline')
window.addEventListener('storage', followNetworkSwitch)
followNetworkSwitch()

// With sessionStorage, each tab is a phone of its own.
const services = {
  apiUrl,
  seaRescueNumber: DEFAULT_SEA_RESCUE_NUMBER,
  supportContact: 'support@example.org',
  appState,
  clock,
  connection,
  dialer: createDialer(number => showInPanel(`Dialled ${number}`)),
  keychain: createKeychain(sessionStorage),
  locale: {
    language: navigator.language.startsWith('fr') ? 'fr' : 'en',
    country: 'FR',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone
  },
  permissions: createPermissions(),
  photoPicker,
  push: createFakePush(),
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
