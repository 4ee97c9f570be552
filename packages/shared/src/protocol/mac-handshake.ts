import { z } from 'zod'
import { NONCE_BYTES, PROTOCOL_VERSION } from './constants'
import type { CryptoProvider } from './crypto'
import { decodeBase64, decodeUtf8, encodeBase64, parseJson } from './encoding'
import {
  encodeHandshakeFrame,
  handshakeMessageSchema,
  unsupportedHelloSchema,
} from './handshake-messages'
import { MAC_TO_PHONE, PHONE_TO_MAC, SecureChannel, type MacChannel } from './secure-channel'
import { deriveSessionKeys, type MacIdentity, type SessionKeys } from './session-keys'

/** The Mac validates 120 messages a second, so it compiles their schema. */
const FROM_PHONE = { ...PHONE_TO_MAC, schema: z.compile(PHONE_TO_MAC.schema) }

type MacHandshakeResult =
  /** Send `replyFrame`, and pass the next frame to the same handshake. */
  | { outcome: 'challenged'; replyFrame: Uint8Array }
  /** Send `replyFrame`, then close the connection. */
  | { outcome: 'unsupportedVersion'; replyFrame: Uint8Array }
  /** Send a `status` message through `channel`. */
  | { outcome: 'authenticated'; channel: MacChannel }
  /** Close the connection. */
  | { outcome: 'rejected' }

/** The Mac's side of one handshake. It does no I/O. */
export class MacHandshake {
  /** Null until the phone's `hello` has arrived. */
  private keys: SessionKeys | null = null

  constructor(
    private readonly crypto: CryptoProvider,
    private readonly identity: MacIdentity,
  ) {}

  handleFrame(body: Uint8Array): MacHandshakeResult {
    const text = decodeUtf8(body)
    return this.keys ? this.handleProof(text, this.keys) : this.handleHello(text)
  }

  private handleHello(text: string): MacHandshakeResult {
    const { id, secret } = this.identity
    if (parseJson(text, unsupportedHelloSchema)) {
      const replyFrame = encodeHandshakeFrame({ t: 'unsupportedVersion', v: PROTOCOL_VERSION, id })
      return { outcome: 'unsupportedVersion', replyFrame }
    }

    const message = parseJson(text, handshakeMessageSchema)
    if (message?.t !== 'hello') return { outcome: 'rejected' }

    const nonce = this.crypto.generateRandomBytes(NONCE_BYTES)
    this.keys = deriveSessionKeys(this.crypto, secret, decodeBase64(message.nonce), nonce)
    const replyFrame = encodeHandshakeFrame({
      t: 'challenge',
      v: PROTOCOL_VERSION,
      id,
      nonce: encodeBase64(nonce),
      proof: encodeBase64(this.keys.macProof),
    })
    return { outcome: 'challenged', replyFrame }
  }

  private handleProof(text: string, keys: SessionKeys): MacHandshakeResult {
    const message = parseJson(text, handshakeMessageSchema)
    if (message?.t !== 'proof') return { outcome: 'rejected' }
    if (!this.crypto.isEqualInConstantTime(decodeBase64(message.proof), keys.phoneProof)) {
      return { outcome: 'rejected' }
    }
    const channel = new SecureChannel(this.crypto, keys.sessionKey, MAC_TO_PHONE, FROM_PHONE)
    return { outcome: 'authenticated', channel }
  }
}
