import { mkdirSync, readFileSync } from 'node:fs'
import { dirname } from 'node:path'
import { parseJson } from '@tellpad/shared/protocol'
import writeFileAtomic from 'write-file-atomic'
import type { z } from 'zod'

const OWNER_ONLY_FILE_MODE = 0o600

interface VersionedContent {
  formatVersion: number
}

export type ReadResult<Content> =
  | { status: 'loaded'; content: Content }
  /** `unreadable` is an I/O error, damaged content or a later format version. */
  | { status: 'missing' | 'unreadable' }

export function readJsonFile<Content extends VersionedContent>(
  filePath: string,
  schema: z.ZodType<Content>,
): ReadResult<Content> {
  try {
    const content = parseJson(readFileSync(filePath, 'utf8'), schema)
    return content ? { status: 'loaded', content } : { status: 'unreadable' }
  } catch (error) {
    return { status: (error as NodeJS.ErrnoException).code === 'ENOENT' ? 'missing' : 'unreadable' }
  }
}

/** Replaces the file atomically: after a crash it holds the old or the new content. Throws on failure. */
export function writeJsonFile<Content extends VersionedContent>(
  filePath: string,
  content: Content,
): void {
  mkdirSync(dirname(filePath), { recursive: true })
  writeFileAtomic.sync(filePath, `${JSON.stringify(content, null, 2)}\n`, {
    mode: OWNER_ONLY_FILE_MODE,
  })
}
