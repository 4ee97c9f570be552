import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'
import { createTap } from '../../apps/mac/src/link/test-support/mac-fixture'
import { connectRawPhone } from '../fakes/raw-phone'
import { waitUntil } from '../wait-until'

const SECRET = Buffer.alloc(32, 9).toString('base64')

let child, outputLines, payload

const readEvent = async () => JSON.parse((await outputLines.next()).value)
const writeCommand = (command) => child.stdin.write(`${JSON.stringify(command)}\r\n`)

beforeEach(async () => {
  child = spawn(process.execPath, [
    '--import',
    'tsx',
    'dev/mac/main.ts',
    '--json',
    '--secret',
    SECRET,
  ])
  outputLines = createInterface({ input: child.stdout })[Symbol.asyncIterator]()
  payload = (await readEvent()).payload
})

afterEach(() => child.kill())

test('the first line is the pairing payload', () => {
  expect(payload).toMatchObject({ v: 1, host: '127.0.0.1', secret: SECRET })
})

test('a tap is printed as input events', async () => {
  await (await connectRawPhone(payload)).deliverMessages(...createTap(0))
  expect(await readEvent()).toEqual({
    event: 'input',
    action: { type: 'button', button: 'left', isDown: true, clickCount: 1 },
  })
})

test('sendMessage reaches the phone', async () => {
  const phone = await connectRawPhone(payload)
  writeCommand({ command: 'sendMessage', message: { t: 'haptic', kind: 'gesture' } })
  await waitUntil(() => phone.receivedMessages.length === 2)
  expect(phone.receivedMessages[1]).toEqual({ t: 'haptic', kind: 'gesture' })
})

test('setSettings reaches the recognizer', async () => {
  writeCommand({ command: 'setSettings', settings: { tapToClick: false } })
  writeCommand({ command: 'startServer' })
  const phone = await connectRawPhone((await readEvent()).payload)
  await phone.deliverMessages(...createTap(0))
  expect(phone.receivedMessages.map(({ t }) => t)).toEqual(['status', 'pong'])
})

test('a restarted server keeps its pairing payload', async () => {
  writeCommand({ command: 'stopServer' })
  writeCommand({ command: 'startServer' })
  expect(await readEvent()).toEqual({ event: 'listening', payload })
})

test('rotateSecret invalidates the old secret', async () => {
  writeCommand({ command: 'rotateSecret' })
  await readEvent()
  await expect(connectRawPhone(payload)).rejects.toThrow('rejected')
})

test.each([
  ['tapToClick', 'no'],
  ['threeFingerHorizontalSwipe', 'space'],
])('the invalid setting %s: %j is reported by name', async (name, value) => {
  writeCommand({ command: 'setSettings', settings: { [name]: value } })
  expect(String(await once(child.stderr, 'data'))).toContain(`settings.${name}`)
})

test('a command after an invalid one still runs', async () => {
  writeCommand({ command: 'unknown' })
  writeCommand({ command: 'startServer' })
  expect((await readEvent()).event).toBe('listening')
})

test('the process exits when standard input closes, even with a phone connected', async () => {
  await connectRawPhone(payload)
  child.stdin.end()
  expect(await once(child, 'exit')).toEqual([0, null])
})
