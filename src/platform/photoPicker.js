import { launchImageLibrary } from 'react-native-image-picker'

export const photoPicker = {
  /** Resolves with the photo in base64, or with null when the user cancels. */
  async pick() {
    // The server reads no HEIC. Resizing makes the picker encode the photo again, as JPEG or PNG.
    const { assets, didCancel, errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      assetRepresentationMode: 'compatible',
      maxWidth: 1024,
      maxHeight: 1024,
      quality: 0.8,
      includeBase64: true
    })
    if (errorCode) throw new Error(`The photo picker failed: ${errorCode}`)
    return didCancel ? null : assets[0].base64
  }
}
