import { launchChromium } from '../dev/browser/chromium'
import { findTextPoint } from '../dev/extension/page-inspector'
import { waitUntil } from '../dev/wait-until'
import { createTouchDriver } from './test-support/chromium-touch'
import { PREVIEW_TIMEOUT_MS, startPreviewProcess } from './test-support/preview-process'

const ONE_FINGER = [[100, 400]]
const TWO_FINGERS = [...ONE_FINGER, [170, 400]]
const THREE_FINGERS = [...TWO_FINGERS, [240, 400]]

const pageErrors = []
let preview, browser, page, phone, touchDriver

beforeAll(async () => {
  preview = await startPreviewProcess()
  browser = await launchChromium()
  page = await browser.newPage({ viewport: { width: 1440, height: 900 }, hasTouch: true })
  page.on('pageerror', (error) => pageErrors.push(error))
  page.setDefaultTimeout(PREVIEW_TIMEOUT_MS)
  await page.goto(preview.url)

  phone = page.frameLocator('iframe[title="Phone"]')
  await phone.getByRole('button', { name: 'Pair with Mac' }).click()
  await phone.getByTestId('camera-view').waitFor()
  await page.getByRole('button', { name: 'Scan the Mac’s code' }).click()
  await phone.getByRole('button', { name: 'Got it' }).click()
  touchDriver = await createTouchDriver(page, phone.getByLabel('Trackpad', { exact: true }))
}, PREVIEW_TIMEOUT_MS)

afterAll(async () => {
  await browser?.close()
  preview?.stop()
})

const readLog = (name) => page.getByRole('list', { name }).getByRole('listitem').allInnerTexts()

async function waitForLogEntry(name, text) {
  await waitUntil(async () => (await readLog(name)).some((entry) => entry.startsWith(text)))
  return readLog(name)
}

test('scanning the code opens a connected Trackpad', async () => {
  expect(await phone.getByLabel('Connected', { exact: true }).isVisible()).toBe(true)
})

test('one finger moves the cursor', async () => {
  const getCursorBox = () => page.getByRole('img', { name: 'Cursor' }).boundingBox()
  const start = await getCursorBox()
  await touchDriver.slideFingers(ONE_FINGER, [80, 0])
  await waitUntil(async () => (await getCursorBox()).x > start.x + 50)
  expect((await getCursorBox()).y).toBe(start.y)
})

test('a tap clicks, and the phone vibrates', async () => {
  await touchDriver.tapFingers(ONE_FINGER)
  expect(await waitForLogEntry('Mac actions', 'Release left')).toContain('Press left, click 1')
  expect(await waitForLogEntry('Phone vibrations', 'Medium')).toContain('Medium click')
})

test('resting on a false sentence of the sample article vibrates the phone', async () => {
  const article = page.frame({ url: /article/ })
  const point = await findTextPoint(article, 'visible from the Moon')
  await article.evaluate(({ x, y }) => window.inPageExtension.moveCursor(x, y), point)
  expect(await waitForLogEntry('Phone vibrations', 'False')).toContain('False: two strong pulses')
})

test('two fingers scroll the page', async () => {
  await touchDriver.slideFingers(TWO_FINGERS, [0, -120])
  await waitForLogEntry('Mac actions', 'Scroll ended')
  expect(await page.frame({ url: /article/ }).evaluate('scrollY')).toBeGreaterThan(0)
})

test('three fingers up open Mission Control once', async () => {
  await touchDriver.slideFingers(THREE_FINGERS, [0, -120])
  expect(await waitForLogEntry('Mac actions', 'Mission')).toContain('Mission Control')
})

test('the scan button is disabled while the camera is off', async () => {
  expect(await page.getByRole('button', { name: 'Scan the Mac’s code' }).isDisabled()).toBe(true)
})

test('Escape closes the menu bar window', async () => {
  const menuBarButton = page.getByRole('button', { name: 'Tellpad' })
  const menuWindow = page.getByTitle('Menu bar window')
  await menuBarButton.click()
  await menuWindow.contentFrame().getByRole('button', { name: 'Settings' }).press('Escape')
  await menuWindow.waitFor({ state: 'hidden' })
  expect(await menuBarButton.getAttribute('aria-expanded')).toBe('false')
})

describe('with Accessibility off', () => {
  beforeAll(async () => {
    await page.getByLabel('Accessibility allowed').uncheck()
    await phone.getByText('Your Mac needs Accessibility permission').waitFor()
  })
  afterAll(() => page.getByLabel('Accessibility allowed').check())

  test('a tap performs no action', async () => {
    const previousActions = await readLog('Mac actions')
    await touchDriver.tapFingers([[100, 200]])
    await waitUntil(async () => (await readLog('Phone vibrations'))[0] === 'Medium click')
    expect(await readLog('Mac actions')).toEqual(previousActions)
  })

  test('a second tab shows it as off', async () => {
    const secondPage = await browser.newPage()
    await secondPage.goto(preview.url, { timeout: PREVIEW_TIMEOUT_MS })
    expect(await secondPage.getByLabel('Accessibility allowed').isChecked()).toBe(false)
    await secondPage.close()
  })
})

test('no frame throws an error', () => {
  expect(pageErrors).toEqual([])
})
