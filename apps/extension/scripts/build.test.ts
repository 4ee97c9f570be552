import { existsSync, readFileSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { buildExtension } from '../../../dev/extension/extension-browser'
import { createTemporaryDirectory } from '../../../dev/test-support/temporary-directory'

const outputDirectory = createTemporaryDirectory()

beforeAll(() => buildExtension(outputDirectory))

describe.each(['chrome', 'safari'])('the %s build', (browserName) => {
  const getPath = (fileName) => join(outputDirectory, browserName, fileName)
  const readManifest = () => JSON.parse(readFileSync(getPath('manifest.json'), 'utf8'))

  test('has every file that its manifest names', () => {
    const { action, background, icons } = readManifest()
    const backgroundScript = background.service_worker ?? background.scripts[0]
    const fileNames = [action.default_popup, backgroundScript, ...Object.values(icons)]
    expect(fileNames.filter((fileName) => !existsSync(getPath(fileName)))).toEqual([])
  })

  test('has access to no site when it is installed', () => {
    const manifest = readManifest()
    expect(manifest.permissions).toEqual(['activeTab', 'scripting', 'storage'])
    expect(manifest).not.toHaveProperty('host_permissions')
    expect(manifest).not.toHaveProperty('content_scripts')
  })

  test('has a content script of at most 40 KB', () => {
    expect(statSync(getPath('content.js')).size).toBeLessThanOrEqual(40_000)
  })
})
