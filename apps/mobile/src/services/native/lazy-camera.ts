import { createElement } from 'react'
import type { CameraService } from '../types'
import type * as VisionCameraAdapter from './vision-camera'

function loadCamera(): CameraService {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- import() is not synchronous.
  return (require('./vision-camera') as typeof VisionCameraAdapter).visionCamera
}

/**
 * Loads VisionCamera on first use. The library lists the cameras once, when it is imported. At
 * launch, Android's CameraX can still be initializing, and the list would then stay empty.
 */
export const lazyCamera: CameraService = {
  hasPermission: () => loadCamera().hasPermission(),
  requestPermission: () => loadCamera().requestPermission(),
  CodeScanner: (props) => createElement(loadCamera().CodeScanner, props),
}
