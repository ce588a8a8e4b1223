import { Platform } from 'react-native'
import {
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  RESULTS
} from 'react-native-permissions'

const CAMERA = Platform.select({ android: PERMISSIONS.ANDROID.CAMERA, ios: PERMISSIONS.IOS.CAMERA })

export const permissions = {
  requestCamera: async () => (await request(CAMERA)) === RESULTS.GRANTED,
  requestNotifications: () => requestNotifications(['alert', 'sound']),
  openSettings: () => openSettings()
}
