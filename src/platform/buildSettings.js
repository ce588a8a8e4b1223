import Config from 'react-native-config'

import { DEFAULT_SEA_RESCUE_NUMBER } from '../../rules/emergencyNumbers'

export const buildSettings = {
  apiUrl: Config.API_URL,
  googleIosClientId: Config.GOOGLE_IOS_CLIENT_ID,
  googleWebClientId: Config.GOOGLE_WEB_CLIENT_ID,
  supportContact: Config.SUPPORT_CONTACT,
  seaRescueNumber: Config.SEA_RESCUE_NUMBER || DEFAULT_SEA_RESCUE_NUMBER
}
