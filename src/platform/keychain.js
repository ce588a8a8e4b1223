import * as Keychain from 'react-native-keychain'

const ENTRY = { service: 'app.vigie.session' }

export const keychain = {
  async read() {
    const entry = await Keychain.getGenericPassword(ENTRY)
    return entry ? { userId: entry.username, token: entry.password } : null
  },

  write: ({ userId, token }) =>
    Keychain.setGenericPassword(userId, token, {
      ...ENTRY,
      // Alerts come while the phone is locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH
    }),

  clear: () => Keychain.resetGenericPassword(ENTRY)
}
