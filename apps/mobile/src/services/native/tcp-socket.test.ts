import { DeviceEventEmitter } from 'react-native'
import { flushPromises, mockNativeModule } from './test-support/native-modules'

const ADDRESS = { host: '127.0.0.1', port: 4000 }

// As in TcpSocketModule.java, a call on a removed socket throws, which crashes the app.
const nativeSocketIds = new Set()
function requireNativeSocket(id) {
  if (!nativeSocketIds.has(id)) throw new Error(`No socket with id ${id}`)
}
const nativeModule = mockNativeModule('TcpSockets', {
  connect: jest.fn((id) => nativeSocketIds.add(id)),
  end: jest.fn((id) => nativeSocketIds.delete(id)),
  destroy: jest.fn((id) => nativeSocketIds.delete(id)),
  write: jest.fn(requireNativeSocket),
  setNoDelay: jest.fn(requireNativeSocket),
})
const { createSocketOpener } = jest.requireActual('./tcp-socket')

function createListener() {
  return { onConnect: jest.fn(), onData: jest.fn(), onDrain: jest.fn(), onClose: jest.fn() }
}

async function startConnecting({ isBoundToWifi = false } = {}) {
  const listener = createListener()
  const socket = createSocketOpener(async () => isBoundToWifi)(ADDRESS, listener)
  await flushPromises()
  const [id, , , options] = nativeModule.connect.mock.lastCall
  const emitEvent = (name, fields) => DeviceEventEmitter.emit(name, { id, ...fields })
  return { socket, listener, id, options, emitEvent }
}

async function connectSocket() {
  const connection = await startConnecting()
  connection.emitEvent('connect', { connection: {} })
  return connection
}

beforeEach(() => jest.clearAllMocks())

test('connects with a whole-second timeout and no interface', async () => {
  const { options } = await startConnecting()
  expect(options).toStrictEqual({ ...ADDRESS, connectTimeout: 3_000 })
})

test('binds to Wi-Fi when shouldBindToWifi resolves true', async () => {
  const { options } = await startConnecting({ isBoundToWifi: true })
  expect(options.interface).toBe('wifi')
})

test('sets TCP_NODELAY before it reports the connection', async () => {
  const { id, listener } = await connectSocket()
  expect(nativeModule.setNoDelay).toHaveBeenCalledWith(id, true)
  expect(nativeModule.setNoDelay.mock.invocationCallOrder[0]).toBeLessThan(
    listener.onConnect.mock.invocationCallOrder[0],
  )
})

test('writes only the bytes of a view, in one native call', async () => {
  const { socket, id } = await connectSocket()
  socket.write(Uint8Array.of(9, 1, 2, 3, 9).subarray(1, 4))
  expect(nativeModule.write.mock.calls).toEqual([[id, 'AQID', 0]])
})

test('delivers received bytes', async () => {
  const { listener, emitEvent } = await connectSocket()
  emitEvent('data', { data: 'AQID' })
  expect([...listener.onData.mock.lastCall[0]]).toEqual([1, 2, 3])
})

test('reports backpressure at 16 KiB, then a drain when the write completes', async () => {
  const { socket, listener, emitEvent } = await connectSocket()
  expect(socket.write(new Uint8Array(16_384))).toBe(false)
  emitEvent('written', { msgId: 0 })
  expect(listener.onDrain).toHaveBeenCalledTimes(1)
})

test('drops a write before the connection', async () => {
  const { socket } = await startConnecting()
  socket.write(Uint8Array.of(1))
  expect(nativeModule.write).not.toHaveBeenCalled()
})

test.each(['end', 'error', 'close'])('drops a write after the %s event', async (eventName) => {
  const { socket, emitEvent } = await connectSocket()
  emitEvent(eventName)
  socket.write(Uint8Array.of(1))
  expect(nativeModule.write).not.toHaveBeenCalled()
})

test('reports one close for a failed connect', async () => {
  const { listener, emitEvent } = await startConnecting()
  emitEvent('error', { error: 'No route to host' })
  emitEvent('close')
  expect(listener.onClose).toHaveBeenCalledTimes(1)
})

test('a connect event queued behind destroy does not set TCP_NODELAY', async () => {
  const { socket, emitEvent } = await startConnecting()
  socket.destroy()
  emitEvent('connect', { connection: {} })
  expect(nativeModule.setNoDelay).not.toHaveBeenCalled()
})

test('reports no event after destroy', async () => {
  const { socket, listener, emitEvent } = await startConnecting()
  socket.destroy()
  emitEvent('connect', { connection: {} })
  emitEvent('data', { data: 'AQID' })
  emitEvent('close')
  expect(Object.values(listener).flatMap((method) => method.mock.calls)).toEqual([])
})

test('a socket destroyed at once never connects', async () => {
  createSocketOpener(async () => false)(ADDRESS, createListener()).destroy()
  await flushPromises()
  expect(nativeModule.connect).not.toHaveBeenCalled()
})
