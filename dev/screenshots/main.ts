// Usage: npm run screenshots -- [phone|window|extension] [NAME_FILTER]
import { mkdirSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import type { CaptureScreenshots } from './types'

const programs: Record<string, () => Promise<{ captureScreenshots: CaptureScreenshots }>> = {
  phone: () => import('./phone/capture'),
  window: () => import('./window/capture'),
  extension: () => import('./extension/capture'),
}

const [selectedProgram, nameFilter = ''] = process.argv.slice(2)

for (const program of selectedProgram ? [selectedProgram] : Object.keys(programs)) {
  const importProgram = programs[program]
  if (!importProgram) {
    throw new Error(`Unknown program "${program}"; expected ${Object.keys(programs).join(', ')}`)
  }
  const outputDirectory = fileURLToPath(new URL(`../../screenshots/${program}`, import.meta.url))
  mkdirSync(outputDirectory, { recursive: true })
  const { captureScreenshots } = await importProgram()
  await captureScreenshots(outputDirectory, nameFilter)
  console.log(`Wrote screenshots/${program}`)
}
