import { Alert, AppRegistry } from 'react-native'

import { name } from '../app.json'
import App from '../src/App'
import { createPhoneServices } from '../src/platform'
import Chooser from './standIns/Chooser'
import { createDialer } from './standIns/dialer'
import { createTestLogins } from './standIns/testLogins'

// Where `npm run dev` serves. Android reaches it after `adb reverse tcp:5173 tcp:5173`.
const DEV_URL = 'http://127.0.0.1:5173'

const services = {
  ...createPhoneServices({ apiUrl: `${DEV_URL}/api` }),
  signInProviders: createTestLogins(`${DEV_URL}/identity`),
  // A debug build must never ring a real rescue centre.
  dialer: createDialer(number => Alert.alert(`A release build would dial ${number}`))
}

services.backgroundWatch.registerTasks()

function DebugVigie() {
  return (
    <>
      <App services={services} />
      <Chooser />
    </>
  )
}

AppRegistry.registerComponent(name, () => DebugVigie)
