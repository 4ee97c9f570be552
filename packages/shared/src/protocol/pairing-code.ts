import { z } from 'zod'
import { MAX_MAC_NAME_LENGTH, PROTOCOL_VERSION, SECRET_BYTES } from './constants'
import { createBase64Schema, parseJson } from './encoding'

export const portSchema = z.int().min(1).max(65_535)
export const secretSchema = createBase64Schema(SECRET_BYTES)

/** Cuts `name` at a code point boundary, so that it never ends in half a surrogate pair. */
export function truncateMacName(name: string): string {
  return Array.from(name).slice(0, MAX_MAC_NAME_LENGTH).join('')
}

const pairingPayloadSchema = z.object({
  v: z.literal(PROTOCOL_VERSION),
  id: z.string().min(1),
  name: z.string().trim().min(1).transform(truncateMacName),
  svc: z.string().min(1),
  port: portSchema,
  secret: secretSchema,
  // Only an IPv4 literal is kept: a host name would make the phone send a DNS query.
  host: z.ipv4().optional().catch(undefined),
})

/** `id` and `secret` distinguish a later Tellpad code from unrelated JSON that has a `v` field. */
const newerPayloadSchema = z.object({
  v: z.int().gt(PROTOCOL_VERSION),
  id: z.string(),
  secret: z.string(),
})

export type PairingPayload = z.infer<typeof pairingPayloadSchema>

type PairingCodeResult =
  { outcome: 'valid'; payload: PairingPayload } | { outcome: 'invalid' | 'newerVersion' }

/** Parses any text that a QR code can hold. It never throws. */
export function parsePairingCode(text: string): PairingCodeResult {
  const json = text.trim()
  const payload = parseJson(json, pairingPayloadSchema)
  if (payload) return { outcome: 'valid', payload }
  return { outcome: parseJson(json, newerPayloadSchema) ? 'newerVersion' : 'invalid' }
}

/**
 * Returns the text of the QR code. Non-ASCII characters are JSON escapes, because a QR code
 * declares no character set and scanners guess it.
 */
export function formatPairingCode(payload: PairingPayload): string {
  return JSON.stringify(payload).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  )
}
