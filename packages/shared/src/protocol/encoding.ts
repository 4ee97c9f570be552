// `buffer` is Node's module on the Mac and the npm package on the phone, where Hermes has no Buffer.
import { Buffer } from 'buffer'
import { z } from 'zod'

export function encodeUtf8(text: string): Uint8Array {
  return Buffer.from(text)
}

export function decodeUtf8(bytes: Uint8Array): string {
  return Buffer.from(bytes.buffer as ArrayBuffer, bytes.byteOffset, bytes.length).toString()
}

export function encodeBase64(bytes: Uint8Array): string {
  return Buffer.from(bytes).toString('base64')
}

export function decodeBase64(text: string): Uint8Array {
  return Buffer.from(text, 'base64')
}

export function concatBytes(...parts: Uint8Array[]): Uint8Array {
  return Buffer.concat(parts)
}

/** Creates a schema for strict base64 text that decodes to exactly `byteCount` bytes. */
export function createBase64Schema(byteCount: number): z.ZodType<string> {
  return z.base64().refine((text) => decodeBase64(text).length === byteCount)
}

/** Returns the value in `text`, or null if `text` is not JSON or does not match `schema`. */
export function parseJson<Value>(text: string, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(text))
  } catch {
    return null
  }
}
