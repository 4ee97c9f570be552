import { Camera } from 'react-native-vision-camera'
import type { CameraService } from '../types'
import CodeScanner from './CodeScanner'

export const visionCamera: CameraService = {
  hasPermission: () => Camera.getCameraPermissionStatus() === 'granted',
  // It always requests, because Android's status is `denied` even before the first prompt.
  requestPermission: async () => (await Camera.requestCameraPermission()) === 'granted',
  CodeScanner,
}
