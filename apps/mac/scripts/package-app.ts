import { rmSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { parseArgs } from 'node:util'
import { packager } from '@electron/packager'
import { getPackagerOptions } from './packager-options'
import { stageApp } from './stage-app'

const WORKSPACE_DIRECTORY = fileURLToPath(new URL('..', import.meta.url))
const STAGING_DIRECTORY = join(WORKSPACE_DIRECTORY, 'out/staging')

const { identity } = parseArgs({ options: { identity: { type: 'string' } } }).values

if (process.platform !== 'darwin') {
  console.error(`Packaging needs codesign and koffi's macOS binary. This is ${process.platform}.`)
  process.exit(1)
}

rmSync(STAGING_DIRECTORY, { recursive: true, force: true })
const stagedApp = stageApp(WORKSPACE_DIRECTORY, STAGING_DIRECTORY)
const options = getPackagerOptions(WORKSPACE_DIRECTORY, stagedApp, identity)
for (const directory of await packager(options)) console.log(join(directory, 'Tellpad.app'))
