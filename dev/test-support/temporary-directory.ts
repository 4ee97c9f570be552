import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

const directories = []

afterAll(() => {
  for (const directory of directories) rmSync(directory, { recursive: true, force: true })
})

/** The directory is removed when the test file finishes. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'tellpad-test-'))
  directories.push(directory)
  return directory
}
