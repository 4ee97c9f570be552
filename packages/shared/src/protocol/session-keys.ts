import type { CryptoProvider } from './crypto'
import { concatBytes, encodeUtf8 } from './encoding'

const SESSION_KEY_BYTES = 32

/** What a pairing code gives the phone, and what the Mac keeps across restarts. */
export interface MacIdentity {
  id: string
  secret: Uint8Array
}

export interface SessionKeys {
  macProof: Uint8Array
  phoneProof: Uint8Array
  sessionKey: Uint8Array
}

/** Each proof has its own label, so that a peer cannot reflect the proof that it received. */
export function deriveSessionKeys(
  crypto: CryptoProvider,
  secret: Uint8Array,
  phoneNonce: Uint8Array,
  macNonce: Uint8Array,
): SessionKeys {
  const nonces = concatBytes(phoneNonce, macNonce)
  const computeProof = (label: string): Uint8Array =>
    crypto.computeHmacSha256(secret, concatBytes(encodeUtf8(label), nonces))
  const sessionInfo = encodeUtf8('tellpad/1 session')

  return {
    macProof: computeProof('tellpad/1 mac'),
    phoneProof: computeProof('tellpad/1 phone'),
    sessionKey: crypto.deriveHkdfSha256(secret, nonces, sessionInfo, SESSION_KEY_BYTES),
  }
}
