import { execFile } from 'node:child_process'
import { join } from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'
import { promisify } from 'node:util'
import { MAX_MAC_NAME_LENGTH, parsePairingCode } from '@tellpad/shared/protocol'
import jsQR from 'jsqr'
import { chromium } from 'playwright-core'
import { PNG } from 'pngjs'
import { startMacApp } from '../apps/mac/src/app/mac-app'
import { WINDOW_SIZE } from '../apps/mac/src/app/window-position'
import { getChromiumOptions } from '../dev/browser/chromium'
import { FakeMacPlatform } from '../dev/fakes/mac-platform'
import { NodePhone } from '../dev/fakes/node-phone'
import { createTemporaryDirectory } from '../dev/test-support/temporary-directory'

const MAC_DIRECTORY = fileURLToPath(new URL('../apps/mac', import.meta.url))

const outputDirectory = createTemporaryDirectory()
let browser, macApp, page, phone

beforeAll(async () => {
  const buildOptions = ['--config', 'vite.renderer.config.ts', '--outDir', outputDirectory]
  await promisify(execFile)('npx', ['vite', 'build', ...buildOptions], {
    cwd: MAC_DIRECTORY,
    // Jest sets NODE_ENV to "test", which would select React's development build.
    env: { ...process.env, NODE_ENV: 'production' },
  })
  // Electron lets a file: page load its modules. Chromium needs a switch for that.
  browser = await chromium.launch(getChromiumOptions(['--allow-file-access-from-files']))
})

afterAll(() => browser.close())

beforeEach(() => {
  phone = new NodePhone()
})

afterEach(async () => {
  await page.close()
  phone.close()
  await macApp.stop()
})

/** Replaces the preload script: defines `window.tellpad` in `page`, backed by `windowApi`. */
async function exposeWindowApi(windowApi) {
  await page.exposeFunction('getMacState', windowApi.getState)
  await page.exposeFunction('sendMacCommand', windowApi.sendCommand)
  await page.addInitScript(() => {
    window.tellpad = {
      getState: window.getMacState,
      sendCommand: window.sendMacCommand,
      onStateChange(listener) {
        window.stateListener = listener
        return () => delete window.stateListener
      },
    }
  })
  const unsubscribe = windowApi.onStateChange((state) =>
    // The page can close while a state is in transit.
    page.evaluate((newState) => window.stateListener?.(newState), state).catch(() => {}),
  )
  page.on('close', unsubscribe)
}

async function scanPairingCode() {
  await page.getByRole('img', { name: 'Pairing code' }).waitFor()
  const { data, width, height } = PNG.sync.read(await page.screenshot())
  return parsePairingCode(jsQR(new Uint8ClampedArray(data), width, height)?.data ?? '')
}

test.each([
  { computerName: 'Zoë’s MacBook Air', colorScheme: 'light', deviceScaleFactor: 1 },
  { computerName: '🎧'.repeat(MAX_MAC_NAME_LENGTH), colorScheme: 'dark', deviceScaleFactor: 2 },
])(
  'the built window’s QR code pairs a phone ($colorScheme, scale $deviceScaleFactor)',
  async ({ computerName, ...displayOptions }) => {
    const platform = new FakeMacPlatform(createTemporaryDirectory())
    platform.computerName = computerName
    macApp = await startMacApp(platform)
    page = await browser.newPage({ viewport: WINDOW_SIZE, ...displayOptions })
    await exposeWindowApi(macApp.windowApi)
    await page.goto(pathToFileURL(join(outputDirectory, 'index.html')).href)

    const scanResult = await scanPairingCode()
    expect(scanResult).toMatchObject({ outcome: 'valid', payload: { name: computerName } })
    await phone.connect(scanResult.payload)

    const phoneList = page.getByRole('list', { name: 'Connected phones' })
    expect(await phoneList.textContent()).toContain('127.0.0.1')
    // Chromium logs each violation of the content security policy.
    expect((await page.consoleMessages()).map((message) => message.text())).toEqual([])
  },
)
