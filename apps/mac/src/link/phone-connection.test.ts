import { once } from 'node:events'
import { encodeFrame } from '@tellpad/shared/protocol'
import fc from 'fast-check'
import { waitUntil } from '../../../../dev/wait-until'
import { createTap, setUpMac } from './test-support/mac-fixture'

const mac = setUpMac()

const encodeJsonFrame = (value) => encodeFrame(Buffer.from(JSON.stringify(value)))
const HELLO_FRAME = encodeJsonFrame({
  t: 'hello',
  v: 1,
  nonce: Buffer.alloc(16).toString('base64'),
})
const FORGED_FRAME = encodeFrame(Buffer.alloc(40, 1))

describe('before authentication', () => {
  test.each([
    ['a length of 0', Buffer.alloc(4)],
    ['a length of 16,385 with no body', Buffer.from([0, 0, 0x40, 1])],
    ['an HTTP request', Buffer.from('GET / HTTP/1.1\r\n\r\n')],
    ['a touch in plaintext', encodeJsonFrame(createTap(0)[0])],
    [
      'a wrong proof',
      Buffer.concat([
        HELLO_FRAME,
        encodeJsonFrame({ t: 'proof', proof: Buffer.alloc(32).toString('base64') }),
      ]),
    ],
  ])('%s closes the connection without a session', async (_description, bytes) => {
    const onPhonesChange = jest.fn()
    mac.standIn.phoneServer.onPhonesChange(onPhonesChange)
    const socket = await mac.connectSocket()
    socket.write(bytes)
    await waitUntil(() => socket.closed)
    expect(onPhonesChange).not.toHaveBeenCalled()
  })

  test('another protocol version is answered, then closed', async () => {
    const socket = await mac.connectSocket()
    socket.write(encodeJsonFrame({ t: 'hello', v: 2 }))
    const [reply] = await once(socket, 'data')
    await waitUntil(() => socket.closed)
    expect(JSON.parse(reply.subarray(4))).toMatchObject({ t: 'unsupportedVersion', v: 1 })
  })

  test('an unfinished handshake is closed after 5 s', async () => {
    const socket = await mac.connectSocket()
    socket.write(HELLO_FRAME)
    await once(socket, 'data')
    const startMs = Date.now()
    jest.advanceTimersToNextTimer()
    await waitUntil(() => socket.closed)
    expect(Date.now() - startMs).toBe(5_000)
  })
})

describe('after authentication', () => {
  test('frames of arbitrary bytes are dropped, and the session continues', async () => {
    const phone = await mac.connectPhone()
    const bodies = fc.sample(fc.uint8Array({ minLength: 1, maxLength: 200, size: 'max' }), {
      seed: 1,
    })
    phone.socket.write(Buffer.concat(bodies.map((body) => encodeFrame(body))))
    await phone.deliverMessages(...createTap(0))
    expect(mac.getButtonStates()).toEqual(['down', 'up'])
  })

  test('a replayed tap clicks once', async () => {
    const phone = await mac.connectPhone()
    const tapFrames = Buffer.concat(createTap(0).map(phone.encryptMessage))
    phone.socket.write(Buffer.concat([tapFrames, tapFrames]))
    await phone.deliverMessages()
    expect(mac.getButtonStates()).toEqual(['down', 'up'])
  })

  test('the session closes 6 s after its last frame', async () => {
    const phone = await mac.connectPhone()
    jest.advanceTimersByTime(5_000)
    await phone.deliverMessages()
    jest.advanceTimersByTime(5_999)
    expect(mac.getPhones()).toHaveLength(1)
    jest.advanceTimersByTime(1)
    expect(mac.getPhones()).toHaveLength(0)
  })

  test('a forged frame does not keep the session open', async () => {
    const [forgingPhone, otherPhone] = [await mac.connectPhone(), await mac.connectPhone()]
    jest.advanceTimersByTime(5_000)
    forgingPhone.socket.write(FORGED_FRAME)
    await otherPhone.deliverMessages()
    jest.advanceTimersByTime(1_000)
    expect(mac.getPhones().map(({ sessionId }) => sessionId)).toEqual([2])
  })

  test('a phone that never reads is disconnected instead of growing a queue', async () => {
    const phone = await mac.connectPhone()
    phone.socket.pause()
    const verdict = { t: 'verdict', level: 'false', claimId: 'c'.repeat(64) }
    await waitUntil(() => {
      for (let count = 0; count < 2_000; count++) mac.standIn.sendMessage(verdict)
      return mac.getPhones().length === 0
    }, 1_000)
    phone.socket.destroy()
    expect(mac.getPhones()).toEqual([])
  })
})
