import { renameSync } from 'node:fs'
import { join } from 'node:path'
import type { z } from 'zod'
import { readJsonFile, writeJsonFile, type ReadResult } from './json-file'

export interface DataFile<Content> {
  read(): ReadResult<Content>
  /** Renames an unreadable file to `NAME.TIMESTAMP.unreadable` first. Throws on failure. */
  write(content: Content): void
}

export function createDataFile<Content extends { formatVersion: number }>(
  dataDirectory: string,
  fileName: string,
  schema: z.ZodType<Content>,
): DataFile<Content> {
  const filePath = join(dataDirectory, fileName)
  return {
    read: () => readJsonFile(filePath, schema),
    write(content) {
      if (this.read().status === 'unreadable') {
        renameSync(filePath, `${filePath}.${Date.now()}.unreadable`)
      }
      writeJsonFile(filePath, content)
    },
  }
}
