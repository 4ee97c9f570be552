import { DEFAULT_EXTENSION_PORT } from '@tellpad/shared/fact-check'
import { z } from 'zod'

export const MIN_PORT = 1_024
export const MAX_PORT = 65_535

export const portSchema = z.int().min(MIN_PORT).max(MAX_PORT)

/**
 * Accepts spaces, thousands separators and full-width digits. Returns the default port if `text` is
 * blank, and null if it is not a port.
 */
export function parsePort(text: string): number | null {
  const digits = text.normalize('NFKC').replace(/\s|[,.](?=\d{3})/g, '')
  if (digits === '') return DEFAULT_EXTENSION_PORT
  return /^\d+$/.test(digits) ? (portSchema.safeParse(Number(digits)).data ?? null) : null
}
