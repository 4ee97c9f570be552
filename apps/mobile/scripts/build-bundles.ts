// Builds the production bundle of each platform as Hermes bytecode, under dist/.
import { execFileSync } from 'node:child_process'
import { rmSync, statSync } from 'node:fs'
import { join } from 'node:path'

const APP_DIRECTORY = join(import.meta.dirname, '..')
const BUNDLE_NAMES = { ios: 'main.jsbundle', android: 'index.android.bundle' }
const MAX_BYTECODE_BYTES = 4_200_000

for (const [platform, bundleName] of Object.entries(BUNDLE_NAMES)) {
  const outputDirectory = join(APP_DIRECTORY, 'dist', platform)
  const bundlePath = join(outputDirectory, bundleName)
  rmSync(outputDirectory, { recursive: true, force: true })

  const bundleOptions = [
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--hermes',
    `--bundle-output=${bundlePath}`,
    // With a source map, Hermes leaves the debug information out of the bytecode.
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]
  execFileSync('npx', ['rock', 'bundle', ...bundleOptions], {
    cwd: APP_DIRECTORY,
    stdio: 'inherit',
  })

  const byteCount = statSync(bundlePath).size
  console.log(`${platform}: ${byteCount} bytes of bytecode`)
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(`${bundlePath} has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}`)
  }
}
