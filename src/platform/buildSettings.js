import Config from 'react-native-config'

import { DEFAULT_SEA_RESCUE_NUMBER } from '../../rules/emergencyNumbers'

export const buildSettings = {
  apiUrl: Config.API_URL,
  seaRescueNumber: Config.SEA_RESCUE_NUMBER || DEFAULT_SEA_RESCUE_NUMBER
}
