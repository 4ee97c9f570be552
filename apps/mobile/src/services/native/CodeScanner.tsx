import { useEffect, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Camera, useCameraDevice, useCodeScanner } from 'react-native-vision-camera'
import type { CodeScannerProps } from '../types'

export default function CodeScanner({
  isActive,
  onCodeScanned,
  onUnavailable,
}: CodeScannerProps): ReactElement | null {
  const backDevice = useCameraDevice('back')
  const frontDevice = useCameraDevice('front')
  const device = backDevice ?? frontDevice
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned(codes) {
      for (const { value } of codes) {
        if (value) onCodeScanned(value)
      }
    },
  })

  useEffect(() => {
    if (!device) onUnavailable()
  }, [device, onUnavailable])

  if (!device) return null
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      codeScanner={codeScanner}
      // Android's default SurfaceView does not follow a screen transition.
      androidPreviewViewType="texture-view"
      onError={() => onUnavailable()}
    />
  )
}
