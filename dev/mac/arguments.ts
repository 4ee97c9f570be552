import { parseArgs } from 'node:util'
import { decodeBase64, SECRET_BYTES, secretSchema } from '@tellpad/shared/protocol'
import type { MacStandInOptions } from './mac-stand-in'

function parsePort(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= 65_535) return Number(text)
  throw new Error(`--port must be an integer from 0 to 65535, but is "${text}"`)
}

function parseSecret(text: string): Uint8Array {
  if (secretSchema.safeParse(text).success) return decodeBase64(text)
  throw new Error(`--secret must be the base64 text of ${SECRET_BYTES} bytes`)
}

/** Throws an error that names the option if `args` is invalid. */
export function parseArguments(args: string[]): MacStandInOptions & { json: boolean } {
  const { values } = parseArgs({
    args,
    options: {
      json: { type: 'boolean', default: false },
      host: { type: 'string' },
      port: { type: 'string', default: '0' },
      secret: { type: 'string' },
    },
  })
  return {
    json: values.json,
    host: values.host?.trim() || undefined,
    port: parsePort(values.port.trim()),
    secret: values.secret === undefined ? undefined : parseSecret(values.secret.trim()),
  }
}
