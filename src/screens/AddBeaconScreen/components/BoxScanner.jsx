import { useState } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { parseBoxQrCode } from '../../../../rules/boxLabel'
import { useServices } from '../../../services'
import { useStyles } from '../../../styles/useStyles'
import { ActionButton, Notice } from '../../../ui'

export default function BoxScanner({ onScanned }) {
  const { t } = useTranslation()
  const { permissions, Scanner } = useServices()
  const styles = useStyles(stylesFor)
  const [isScanning, setIsScanning] = useState(false)
  const [problem, setProblem] = useState(null)

  async function start() {
    const isAllowed = await permissions.requestCamera()
    setIsScanning(isAllowed)
    setProblem(isAllowed ? null : t('addBeacon.noCamera'))
  }

  function stop(reason = null) {
    setIsScanning(false)
    setProblem(reason)
  }

  function handleRead(text) {
    const label = parseBoxQrCode(text)
    if (!label) return setProblem(t('addBeacon.foreignCode'))
    stop()
    onScanned(label)
  }

  function handleCameraError() {
    stop(t('addBeacon.noCamera'))
  }

  return (
    <>
      {problem && <Notice isAnnounced icon="camera-outline" text={problem} />}
      {isScanning && (
        <View style={styles.viewfinder}>
          <ErrorBoundary fallback={null} onError={handleCameraError}>
            <Scanner onRead={handleRead} onError={handleCameraError} />
          </ErrorBoundary>
        </View>
      )}
      <ActionButton
        tone="tonal"
        icon={isScanning ? 'close' : 'qrcode-scan'}
        label={isScanning ? t('addBeacon.stopScanning') : t('addBeacon.scan')}
        onPress={isScanning ? stop : start}
      />
    </>
  )
}

function stylesFor({ colors, grid, corner }) {
  return {
    viewfinder: {
      height: grid(32),
      borderRadius: corner,
      overflow: 'hidden',
      backgroundColor: colors.scrim
    }
  }
}
