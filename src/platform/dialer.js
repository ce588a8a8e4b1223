import { Linking } from 'react-native'

export const dialer = {
  // No canOpenURL first: on Android 11 and later it says no, although the dialer opens.
  open: number => Linking.openURL(`tel:${number}`)
}
