import { act, render, screen } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'
import { mockNativeModule } from './test-support/native-modules'

const BACK_DEVICE = { id: 'back-1', position: 'back', physicalDevices: ['wide-angle-camera'] }
const FRONT_DEVICE = { id: 'front-1', position: 'front', physicalDevices: ['wide-angle-camera'] }

const nativeModule = mockNativeModule('CameraView', {
  getCameraPermissionStatus: jest.fn(),
  requestCameraPermission: jest.fn(),
})
mockNativeModule('CameraDevices', { getConstants: () => ({ availableCameraDevices: [] }) })
const { visionCamera } = jest.requireActual('./vision-camera')

function renderScanner({ devices = [FRONT_DEVICE, BACK_DEVICE], isActive = true } = {}) {
  DeviceEventEmitter.emit('CameraDevicesChanged', devices)
  const props = { isActive, onCodeScanned: jest.fn(), onUnavailable: jest.fn() }
  render(<visionCamera.CodeScanner {...props} />)
  return props
}

function emitViewEvent(handlerName, nativeEvent) {
  act(() => screen.root.props[handlerName]({ nativeEvent }))
}

describe('permission', () => {
  test.each([
    ['granted', true],
    ['not-determined', false],
    ['denied', false],
    ['restricted', false],
  ])('with status %s, hasPermission is %s', (status, expected) => {
    nativeModule.getCameraPermissionStatus.mockReturnValue(status)
    expect(visionCamera.hasPermission()).toBe(expected)
  })

  test('prompts even when the status is denied, as it is on a new Android install', async () => {
    nativeModule.getCameraPermissionStatus.mockReturnValue('denied')
    nativeModule.requestCameraPermission.mockResolvedValue('granted')
    expect(await visionCamera.requestPermission()).toBe(true)
  })

  test('a refused prompt resolves false', async () => {
    nativeModule.requestCameraPermission.mockResolvedValue('denied')
    expect(await visionCamera.requestPermission()).toBe(false)
  })
})

describe('CodeScanner', () => {
  test('scans for QR codes with the back camera', () => {
    renderScanner()
    expect(screen.root.props).toMatchObject({
      cameraId: BACK_DEVICE.id,
      isActive: true,
      codeScannerOptions: { codeTypes: ['qr'] },
    })
  })

  test.each(['photo', 'video', 'audio', 'enableFrameProcessor'])('leaves %s off', (output) => {
    renderScanner()
    expect(screen.root.props[output]).toBeFalsy()
  })

  test('stops the camera while isActive is false', () => {
    renderScanner({ isActive: false })
    expect(screen.root.props.isActive).toBe(false)
  })

  test('reports each code in a frame that has text', () => {
    const { onCodeScanned } = renderScanner()
    emitViewEvent('onCodeScanned', { codes: [{ value: 'first' }, {}, { value: 'second' }] })
    expect(onCodeScanned.mock.calls).toEqual([['first'], ['second']])
  })

  test('uses the front camera if there is no back camera', () => {
    renderScanner({ devices: [FRONT_DEVICE] })
    expect(screen.root.props.cameraId).toBe(FRONT_DEVICE.id)
  })

  test('calls onUnavailable if there is no camera', () => {
    const { onUnavailable } = renderScanner({ devices: [] })
    expect(onUnavailable).toHaveBeenCalledTimes(1)
  })

  test('calls onUnavailable on a camera error', () => {
    const { onUnavailable } = renderScanner()
    emitViewEvent('onError', { code: 'device/fatal-error', message: 'The camera failed' })
    expect(onUnavailable).toHaveBeenCalledTimes(1)
  })
})
