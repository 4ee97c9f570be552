import { createNanoEvents, type Unsubscribe } from 'nanoevents'
import { useEffect, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { createStore, useStore } from 'zustand'
import type { CameraService, CodeScannerProps } from '../../apps/mobile/src/services/types'

/** `undetermined` is granted on request. `prompting` leaves a request open until the next change. */
type FakeCameraPermission = 'undetermined' | 'prompting' | 'granted' | 'denied'

export interface FakeCamera extends CameraService {
  setPermission(permission: FakeCameraPermission): void
  setAvailable(isAvailable: boolean): void
  /** Reports one frame that holds `text`. Does nothing unless the camera is running. */
  scanText(text: string): void
  isRunning: () => boolean
  onRunningChange: (listener: () => void) => Unsubscribe
}

interface CameraEvents {
  code: (text: string) => void
  permissionChange: () => void
  runningChange: () => void
}

export function createFakeCamera(): FakeCamera {
  const emitter = createNanoEvents<CameraEvents>()
  const device = createStore(() => ({ isAvailable: true }))
  let permission: FakeCameraPermission = 'undetermined'

  function startScanning(listener: CameraEvents['code']): Unsubscribe {
    const unsubscribe = emitter.on('code', listener)
    emitter.emit('runningChange')
    return () => {
      unsubscribe()
      emitter.emit('runningChange')
    }
  }

  function CodeScanner({ isActive, onCodeScanned, onUnavailable }: CodeScannerProps): ReactElement {
    const { isAvailable } = useStore(device)
    useEffect(() => {
      if (!isAvailable) onUnavailable()
      else if (isActive) return startScanning(onCodeScanned)
    }, [isActive, isAvailable, onCodeScanned, onUnavailable])
    return <View testID="camera-view" style={styles.cameraView} />
  }

  return {
    CodeScanner,
    hasPermission: () => permission === 'granted',
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted'
      if (permission === 'prompting') {
        await new Promise<void>((resolve) => emitter.on('permissionChange', resolve))
      }
      return permission === 'granted'
    },
    setPermission(nextPermission) {
      permission = nextPermission
      emitter.emit('permissionChange')
    },
    setAvailable: (isAvailable) => device.setState({ isAvailable }),
    scanText: (text) => emitter.emit('code', text),
    isRunning: () => Boolean(emitter.events.code?.length),
    onRunningChange: (listener) => emitter.on('runningChange', listener),
  }
}

const styles = StyleSheet.create({
  cameraView: { flex: 1, backgroundColor: '#57534b' },
})
