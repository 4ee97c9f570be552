import { z } from 'zod'
import { NONCE_BYTES, PROTOCOL_VERSION } from './constants'
import { createBase64Schema, encodeUtf8 } from './encoding'
import { encodeFrame } from './frames'

const PROOF_BYTES = 32

const versionSchema = z.literal(PROTOCOL_VERSION)
const nonceSchema = createBase64Schema(NONCE_BYTES)
const proofSchema = createBase64Schema(PROOF_BYTES)

export const handshakeMessageSchema = z.discriminatedUnion('t', [
  z.object({ t: z.literal('hello'), v: versionSchema, nonce: nonceSchema }),
  z.object({
    t: z.literal('challenge'),
    v: versionSchema,
    id: z.string(),
    nonce: nonceSchema,
    proof: proofSchema,
  }),
  z.object({ t: z.literal('proof'), proof: proofSchema }),
  z.object({ t: z.literal('unsupportedVersion'), v: z.number(), id: z.string() }),
])

/** Another version's `hello` may have any other fields. */
export const unsupportedHelloSchema = z.object({
  t: z.literal('hello'),
  v: z.number().refine((version) => version !== PROTOCOL_VERSION),
})

export function encodeHandshakeFrame(message: z.infer<typeof handshakeMessageSchema>): Uint8Array {
  return encodeFrame(encodeUtf8(JSON.stringify(message)))
}
