import { StyleSheet } from 'react-native'
import { CodeScanner } from 'react-native-vision-camera-barcode-scanner'

const FORMATS = ['qr-code']

/** Throws while rendering when the phone has no back camera. */
export default function QrScanner({ onRead, onError }) {
  function handleScan(barcodes) {
    for (const { rawValue } of barcodes) onRead(rawValue ?? '')
  }

  return (
    <CodeScanner
      isActive
      style={StyleSheet.absoluteFill}
      barcodeFormats={FORMATS}
      onBarcodeScanned={handleScan}
      onError={onError}
    />
  )
}
