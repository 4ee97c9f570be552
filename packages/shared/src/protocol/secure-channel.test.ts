import fc from 'fast-check'
import vectors from './test-support/protocol-vectors.json'
import { completeHandshake, getBody } from './test-support/sessions'

const PING = { t: 'ping' }
const DROPPED = { isAuthenticated: false, message: null }

function createChannels(direction = 'phoneToMac') {
  const { phoneChannel, macChannel } = completeHandshake()
  return direction === 'phoneToMac'
    ? { sender: phoneChannel, receiver: macChannel }
    : { sender: macChannel, receiver: phoneChannel }
}

describe.each(vectors.frames)('test vector $direction $sequence', (vector) => {
  test('encrypts to the expected frame', () => {
    const { sender } = createChannels(vector.direction)
    sender.seqOut = vector.sequence - 1
    const frame = sender.encryptMessage(JSON.parse(vector.plaintext))
    expect(Buffer.from(frame).toString('hex')).toBe(vector.frameHex)
  })

  test('decrypts to the expected message', () => {
    const { receiver } = createChannels(vector.direction)
    const { message } = receiver.decryptFrame(getBody(Buffer.from(vector.frameHex, 'hex')))
    expect(message).toEqual(JSON.parse(vector.plaintext))
  })
})

test('a frame with any altered byte is dropped', () => {
  fc.assert(
    fc.property(fc.nat(), fc.integer({ min: 1, max: 255 }), (byteIndex, mask) => {
      const { sender, receiver } = createChannels()
      const body = getBody(sender.encryptMessage(PING))
      body[byteIndex % body.length] ^= mask
      expect(receiver.decryptFrame(body)).toEqual(DROPPED)
    }),
    { seed: 1 },
  )
})

test('a frame truncated to any length is dropped', () => {
  const { sender, receiver } = createChannels()
  const body = getBody(sender.encryptMessage(PING))
  for (let length = 0; length < body.length; length++) {
    expect(receiver.decryptFrame(body.subarray(0, length))).toEqual(DROPPED)
  }
})

test('in any delivery order with replays, only a frame newer than all before it is accepted', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(7)), (deliveryOrder) => {
      const { sender, receiver } = createChannels()
      const bodies = Array.from({ length: 8 }, () => getBody(sender.encryptMessage(PING)))
      deliveryOrder.forEach((frameIndex, step) => {
        const isNewest = deliveryOrder.slice(0, step).every((earlier) => earlier < frameIndex)
        expect(receiver.decryptFrame(bodies[frameIndex]).isAuthenticated).toBe(isNewest)
      })
    }),
    { seed: 1 },
  )
})

test('a frame reflected to its sender is dropped at any sequence number', () => {
  fc.assert(
    fc.property(fc.constantFrom('phoneToMac', 'macToPhone'), fc.nat(), (direction, sequence) => {
      const { sender } = createChannels(direction)
      sender.seqOut = sequence
      expect(sender.decryptFrame(getBody(sender.encryptMessage(PING)))).toEqual(DROPPED)
    }),
    { seed: 1 },
  )
})

test.each([
  ['an unknown type', { t: 'keyboard' }],
  ['a missing field', { t: 'surfaceSize', width: 390 }],
  [
    'a coordinate above 1',
    { t: 'touch', ts: 0, zone: 'pad', points: [{ id: 0, x: 2, y: 0, phase: 'began' }] },
  ],
])('a message with %s is authenticated but dropped', (_description, message) => {
  const { sender, receiver } = createChannels()
  expect(receiver.decryptFrame(getBody(sender.encryptMessage(message)))).toEqual({
    isAuthenticated: true,
    message: null,
  })
})

test('the sequence number does not wrap', () => {
  const { sender } = createChannels()
  sender.seqOut = 0xffffffff
  expect(sender.encryptMessage(PING)).toBeNull()
})

describe('with the next cipher prepared between frames', () => {
  const phoneVectors = vectors.frames.filter(({ direction }) => direction === 'phoneToMac')

  test('consecutive frames still match the test vectors', async () => {
    const { sender, receiver } = createChannels()
    for (const { plaintext, frameHex } of phoneVectors) {
      const frame = sender.encryptMessage(JSON.parse(plaintext))
      expect(Buffer.from(frame).toString('hex')).toBe(frameHex)
      expect(receiver.decryptFrame(getBody(frame)).message).toEqual(JSON.parse(plaintext))
      await Promise.resolve()
    }
  })

  test.each([2, 0xffffffff])(
    'a forged frame numbered %i does not block frame 2',
    async (sequence) => {
      const { sender, receiver } = createChannels()
      const forgedBody = Buffer.alloc(40)
      forgedBody.writeUInt32BE(sequence)
      for (const body of [getBody(sender.encryptMessage(PING)), forgedBody]) {
        receiver.decryptFrame(body)
        await Promise.resolve()
      }
      expect(receiver.decryptFrame(getBody(sender.encryptMessage(PING))).message).toEqual(PING)
    },
  )
})
