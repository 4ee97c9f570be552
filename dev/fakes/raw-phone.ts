import * as nodeCrypto from 'node:crypto'
import { connect, type Socket } from 'node:net'
import {
  createCryptoProvider,
  decodeBase64,
  FrameDecoder,
  PhoneHandshake,
  type MacMessage,
  type PairingPayload,
  type PhoneChannel,
  type PhoneMessage,
} from '@tellpad/shared/protocol'
import { waitUntil } from '../wait-until'

/** An authenticated connection that sends only when asked: it has no timers, throttle or retries. */
export interface RawPhone {
  socket: Socket
  receivedMessages: MacMessage[]
  encryptMessage(message: PhoneMessage): Uint8Array
  /** Sends `messages` and a ping in one socket write, and resolves on the pong. */
  deliverMessages(...messages: PhoneMessage[]): Promise<void>
}

function createRawPhone(
  socket: Socket,
  channel: PhoneChannel,
  receivedMessages: MacMessage[],
): RawPhone {
  function encryptMessage(message: PhoneMessage): Uint8Array {
    const frame = channel.encryptMessage(message)
    if (!frame) throw new Error('The sequence numbers are exhausted')
    return frame
  }
  return {
    socket,
    receivedMessages,
    encryptMessage,
    async deliverMessages(...messages) {
      const startIndex = receivedMessages.length
      socket.write(Buffer.concat([...messages.map(encryptMessage), encryptMessage({ t: 'ping' })]))
      await waitUntil(() => receivedMessages.slice(startIndex).some(({ t }) => t === 'pong'))
    },
  }
}

/** Resolves on the Mac's first message, and rejects if the connection closes before it. */
export function connectRawPhone({ id, port, secret }: PairingPayload): Promise<RawPhone> {
  const crypto = createCryptoProvider(nodeCrypto)
  const handshake = new PhoneHandshake(crypto, { id, secret: decodeBase64(secret) })
  const socket = connect({ host: '127.0.0.1', port, noDelay: true })
  const decoder = new FrameDecoder()
  const receivedMessages: MacMessage[] = []
  let channel: PhoneChannel | null = null

  function handleChallenge(body: Uint8Array): void {
    const result = handshake.handleChallenge(body)
    if (result.outcome === 'accepted') {
      channel = result.channel
      socket.write(result.proofFrame)
    } else {
      socket.destroy(new Error(`The handshake outcome is ${result.outcome}`))
    }
  }

  return new Promise((resolve, reject) => {
    function handleFrame(body: Uint8Array): void {
      if (!channel) return handleChallenge(body)
      const { message } = channel.decryptFrame(body)
      if (message) receivedMessages.push(message)
      if (receivedMessages.length === 1) resolve(createRawPhone(socket, channel, receivedMessages))
    }
    socket.on('data', (chunk) => decoder.decodeChunk(chunk).bodies.forEach(handleFrame))
    socket.on('error', reject)
    socket.on('close', () => reject(new Error('The Mac closed the connection')))
    socket.write(handshake.createHelloFrame())
  })
}
