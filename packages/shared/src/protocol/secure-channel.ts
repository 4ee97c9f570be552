import type { z } from 'zod'
import { GCM_TAG_BYTES, type CryptoProvider } from './crypto'
import { decodeUtf8, encodeUtf8, parseJson } from './encoding'
import { FrameCipher, MAX_SEQUENCE } from './frame-cipher'
import { decodeUint32, encodeFrame, encodeUint32, UINT32_BYTES } from './frames'
import {
  macMessageSchema,
  phoneMessageSchema,
  type MacMessage,
  type PhoneMessage,
} from './messages'

interface Direction<Message> {
  /** The first eight bytes of every IV. It keeps the two sides from reusing an IV. */
  ivPrefix: Uint8Array
  schema: z.ZodType<Message>
}

export const PHONE_TO_MAC: Direction<PhoneMessage> = {
  ivPrefix: Uint8Array.of(0, 0, 0, 1, 0, 0, 0, 0),
  schema: phoneMessageSchema,
}

export const MAC_TO_PHONE: Direction<MacMessage> = {
  ivPrefix: Uint8Array.of(0, 0, 0, 2, 0, 0, 0, 0),
  schema: macMessageSchema,
}

interface DecryptedFrame<Message> {
  /** False for a short, forged, replayed or reflected frame, which does not count for liveness. */
  isAuthenticated: boolean
  /** Null if the frame is to be dropped: unauthenticated, or an unknown or invalid message. */
  message: Message | null
}

const UNAUTHENTICATED_FRAME: DecryptedFrame<never> = { isAuthenticated: false, message: null }

/** One side of a session's AES-256-GCM stream. */
export class SecureChannel<Outgoing, Incoming> {
  /** The sequence number of the last frame sent. */
  seqOut = 0
  /** The sequence number of the last authenticated frame received. */
  seqIn = 0
  private readonly encryptor: FrameCipher
  private readonly decryptor: FrameCipher

  constructor(
    crypto: CryptoProvider,
    sessionKey: Uint8Array,
    outgoing: Direction<Outgoing>,
    private readonly incoming: Direction<Incoming>,
  ) {
    this.encryptor = new FrameCipher(outgoing.ivPrefix, (iv) =>
      crypto.createEncryptor(sessionKey, iv),
    )
    this.decryptor = new FrameCipher(incoming.ivPrefix, (iv) =>
      crypto.createDecryptor(sessionKey, iv),
    )
  }

  /**
   * Returns a whole frame, for one socket write. Returns null when the sequence numbers are
   * exhausted, and the caller must then close the connection.
   */
  encryptMessage(message: Outgoing): Uint8Array | null {
    if (this.seqOut === MAX_SEQUENCE) return null
    this.seqOut += 1

    const plaintext = encodeUtf8(JSON.stringify(message))
    const encrypted = this.encryptor.transformBytes(this.seqOut, plaintext)
    return encodeFrame(encodeUint32(this.seqOut), encrypted)
  }

  decryptFrame(body: Uint8Array): DecryptedFrame<Incoming> {
    if (body.length < UINT32_BYTES + GCM_TAG_BYTES) return UNAUTHENTICATED_FRAME
    const sequence = decodeUint32(body)
    if (sequence <= this.seqIn) return UNAUTHENTICATED_FRAME

    let plaintext: Uint8Array
    try {
      plaintext = this.decryptor.transformBytes(sequence, body.subarray(UINT32_BYTES))
    } catch {
      return UNAUTHENTICATED_FRAME
    }

    this.seqIn = sequence
    return {
      isAuthenticated: true,
      message: parseJson(decodeUtf8(plaintext), this.incoming.schema),
    }
  }
}

/** The channel as the phone holds it. */
export type PhoneChannel = SecureChannel<PhoneMessage, MacMessage>
/** The channel as the Mac holds it. */
export type MacChannel = SecureChannel<MacMessage, PhoneMessage>
