import { once } from 'node:events'
import { connect, Server } from 'node:net'
import { waitUntil } from '../../../../../dev/wait-until'
import { startHarness } from '../test-support/harness'

async function openIdleSocket(harness) {
  const socket = connect(harness.state.extension.port, '127.0.0.1').on('error', () => {})
  await once(socket, 'connect')
  return socket
}

afterEach(() => jest.restoreAllMocks())

test('the server listens on 127.0.0.1 only', async () => {
  const harness = await startHarness()
  const listen = jest.spyOn(Server.prototype, 'listen')

  await harness.restartService()

  expect(listen.mock.contexts.map((server) => server.address())).toMatchObject([
    { address: '127.0.0.1', port: harness.state.extension.port },
  ])
})

test('the preferred port is used when it is free', async () => {
  const harness = await startHarness()
  const { port } = harness.state.extension

  await harness.restartService({ extensionPort: port })

  expect(harness.state.extension.port).toBe(port)
})

test('a free port is used when another program holds the preferred one', async () => {
  const harness = await startHarness()
  const occupiedPort = Number(new URL(harness.ai.baseUrl).port)

  await harness.restartService({ extensionPort: occupiedPort })

  expect((await harness.connectExtension()).messages).toMatchObject([{ t: 'approvalPending' }])
})

test('stopping closes every socket and clears the port', async () => {
  const harness = await startHarness()
  const idleSocket = await openIdleSocket(harness)
  const extension = await harness.connectApprovedExtension()

  await harness.service.stop()
  await extension.waitForClose()
  await waitUntil(() => idleSocket.closed)

  expect(harness.state.extension.port).toBeNull()
})

test.each([
  ['a web page', 'https://example.org'],
  ['a local web page', 'http://127.0.0.1:3000'],
  ['a host that imitates the scheme', 'https://chrome-extension.example.org'],
  ['a sandboxed frame', 'null'],
  ['a client with no Origin', ''],
])('a WebSocket from %s is refused', async (_name, origin) => {
  const harness = await startHarness()

  await expect(harness.openSocket(origin)).rejects.toThrow('403')
})

test('a plain HTTP request is refused', async () => {
  const harness = await startHarness()

  const response = await fetch(`http://127.0.0.1:${harness.state.extension.port}/`)

  expect(response.status).toBe(403)
})

test('a socket that only pings is closed after 5 s', async () => {
  const harness = await startHarness()
  const extension = await harness.openSocket()
  jest.advanceTimersByTime(4_999)
  await extension.flushMessages()

  jest.advanceTimersByTime(1)

  expect(await extension.waitForClose()).toBe(1006)
})

test('a pending approval outlasts the hello timeout', async () => {
  const harness = await startHarness()
  const extension = await harness.connectExtension()

  jest.advanceTimersByTime(600_000)
  await extension.flushMessages()

  expect(harness.state.extension.approvalRequests).toHaveLength(1)
})

test('idle sockets are evicted oldest first, and an extension still connects', async () => {
  const harness = await startHarness()
  const idleSockets = []
  for (let count = 0; count < 100; count++) idleSockets.push(await openIdleSocket(harness))

  await harness.connectApprovedExtension()

  await waitUntil(() => idleSockets.slice(0, -31).every(({ closed }) => closed))
  expect(idleSockets.filter(({ closed }) => !closed)).toHaveLength(31)
})
