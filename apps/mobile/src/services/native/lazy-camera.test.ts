import { mockNativeModule } from './test-support/native-modules'

test('the cameras are listed on first use, not on import', () => {
  mockNativeModule('CameraView', { getCameraPermissionStatus: () => 'granted' })
  const { getConstants } = mockNativeModule('CameraDevices', {
    getConstants: jest.fn(() => ({ availableCameraDevices: [] })),
  })

  const { lazyCamera } = jest.requireActual('./lazy-camera')
  expect(getConstants).not.toHaveBeenCalled()
  lazyCamera.hasPermission()
  expect(getConstants).toHaveBeenCalledTimes(1)
})
