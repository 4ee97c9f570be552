import { spawnSync } from 'node:child_process'
import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { createTemporaryDirectory } from '../../../dev/test-support/temporary-directory'

// The plugin sets the exit code, so each compilation needs its own process.
const COMPILE_SCRIPT = `
  import { rspack } from '@rspack/core'
  import { StrictBuildPlugin } from './strict-build-plugin.mjs'

  const directory = process.argv[1]
  const config = {
    mode: 'none',
    context: directory,
    entry: './entry.js',
    output: { path: directory },
    module: { rules: [{ test: /\\.ts$/, type: 'asset/source' }] },
    plugins: [new StrictBuildPlugin()],
  }
  rspack(config, (_error, stats) => console.log(stats.toString('errors-only')))`

function compileSource(source) {
  const directory = createTemporaryDirectory()
  writeFileSync(join(directory, 'entry.js'), source)
  const nodeArguments = ['--input-type=module', '--eval', COMPILE_SCRIPT, directory]
  return spawnSync(process.execPath, nodeArguments, { cwd: __dirname, encoding: 'utf8' })
}

test('a valid entry exits with 0', () => {
  expect(compileSource('console.log(1)').status).toBe(0)
})

test('a compilation error exits with 1', () => {
  expect(compileSource("import './missing'")).toMatchObject({
    status: 1,
    stdout: expect.stringContaining("Can't resolve './missing'"),
  })
})

test('an import from dev/ exits with 1 and names the module', () => {
  const fakePath = join(__dirname, '../../../dev/fakes/haptic-engine.ts')
  expect(compileSource(`import ${JSON.stringify(fakePath)}`)).toMatchObject({
    status: 1,
    stdout: expect.stringContaining(`module from dev/: ${fakePath}`),
  })
})
