import { AppRegistry } from 'react-native'

import { name } from './app.json'
import App from './src/App'
import { createPhoneServices } from './src/platform'

const services = createPhoneServices()
services.backgroundWatch.registerTasks()

function Vigie() {
  return <App services={services} />
}

AppRegistry.registerComponent(name, () => Vigie)
