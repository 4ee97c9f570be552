// Builds the production bundle of each platform as Hermes bytecode, under dist/.
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { rmSync, statSync } from 'node:fs'
import { join } from 'node:path'

const APP_DIRECTORY = join(import.meta.dirname, '..')
const MAX_BYTECODE_BYTES = 4_200_000

async function buildBundle(platform: 'ios' | 'android', bundleName: string): Promise<void> {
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
  const bundler = spawn('npx', ['rock', 'bundle', ...bundleOptions], {
    cwd: APP_DIRECTORY,
    stdio: 'inherit',
  })
  await once(bundler, 'exit')
  if (bundler.exitCode !== 0) {
    throw new Error(`rock bundle exited with code ${bundler.exitCode} for ${platform}`)
  }

  const byteCount = statSync(bundlePath).size
  console.log(`${platform}: ${byteCount} bytes of bytecode`)
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(`${bundlePath} has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}`)
  }
}

// The minifier and the Hermes compiler use one core each, so the platforms build concurrently.
await Promise.all([
  buildBundle('ios', 'main.jsbundle'),
  buildBundle('android', 'index.android.bundle'),
])
