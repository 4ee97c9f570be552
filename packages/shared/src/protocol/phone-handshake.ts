import { NONCE_BYTES, PROTOCOL_VERSION } from './constants'
import type { CryptoProvider } from './crypto'
import { decodeBase64, decodeUtf8, encodeBase64, parseJson } from './encoding'
import { encodeHandshakeFrame, handshakeMessageSchema } from './handshake-messages'
import { MAC_TO_PHONE, PHONE_TO_MAC, SecureChannel, type PhoneChannel } from './secure-channel'
import { deriveSessionKeys, type MacIdentity } from './session-keys'

type ChallengeResult =
  /** Send `proofFrame`. The session is connected once `channel` decrypts a `status` message. */
  | { outcome: 'accepted'; proofFrame: Uint8Array; channel: PhoneChannel }
  | { outcome: 'otherMac' | 'rejected' | 'versionMismatch' | 'unexpectedFrame' }

/** The phone's side of one handshake. It does no I/O. */
export class PhoneHandshake {
  private readonly nonce: Uint8Array

  constructor(
    private readonly crypto: CryptoProvider,
    private readonly mac: MacIdentity,
  ) {
    this.nonce = crypto.generateRandomBytes(NONCE_BYTES)
  }

  createHelloFrame(): Uint8Array {
    return encodeHandshakeFrame({
      t: 'hello',
      v: PROTOCOL_VERSION,
      nonce: encodeBase64(this.nonce),
    })
  }

  /** Handles the body of the Mac's first frame. */
  handleChallenge(body: Uint8Array): ChallengeResult {
    const reply = parseJson(decodeUtf8(body), handshakeMessageSchema)
    if (reply?.t !== 'challenge' && reply?.t !== 'unsupportedVersion') {
      return { outcome: 'unexpectedFrame' }
    }
    if (reply.id !== this.mac.id) return { outcome: 'otherMac' }
    if (reply.t === 'unsupportedVersion') return { outcome: 'versionMismatch' }

    const macNonce = decodeBase64(reply.nonce)
    const keys = deriveSessionKeys(this.crypto, this.mac.secret, this.nonce, macNonce)
    if (!this.crypto.isEqualInConstantTime(decodeBase64(reply.proof), keys.macProof)) {
      return { outcome: 'rejected' }
    }
    return {
      outcome: 'accepted',
      proofFrame: encodeHandshakeFrame({ t: 'proof', proof: encodeBase64(keys.phoneProof) }),
      channel: new SecureChannel(this.crypto, keys.sessionKey, PHONE_TO_MAC, MAC_TO_PHONE),
    }
  }
}
