import type { JSHandle, Page } from 'playwright-core'
import type { LinkState } from '../../../apps/mobile/src/services/link/types'
import type { FakePhoneServices } from '../../fakes/phone-services'

const SWIPE_DISTANCE_PT = 110
const MENU_TOUCH_POINTS = [
  { id: 0, x: 70, y: 70 },
  { id: 1, x: 130, y: 70 },
]

/** Operates the app in `page` as a user would, and its fakes as the outside world would. */
export class PhoneDriver {
  constructor(
    readonly page: Page,
    readonly services: JSHandle<FakePhoneServices>,
  ) {}

  async launchApp(): Promise<void> {
    await this.services.evaluate((services) => window.phonePage.renderApp(services))
    await this.page.getByRole('heading').first().waitFor()
  }

  async pressButton(name: string): Promise<void> {
    await this.page.getByRole('button', { name: new RegExp(`^${name}`) }).click()
  }

  async setLinkState(linkState: LinkState): Promise<void> {
    await this.services.evaluate(({ macLink }, state) => macLink.emitState(state), linkState)
  }

  async acceptConnection(): Promise<void> {
    await this.services.evaluate(({ macLink }) => macLink.acceptConnection())
  }

  async scanText(text: string): Promise<void> {
    await this.page.waitForFunction(({ camera }) => camera.isRunning(), this.services)
    await this.services.evaluate(({ camera }, code) => camera.scanText(code), text)
  }

  async holdMenuCorner(): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page)
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: MENU_TOUCH_POINTS,
    })
    await this.page.getByRole('button', { name: 'Disconnect' }).waitFor()
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
  }

  async swipeLeft(text: string): Promise<void> {
    const box = await this.page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .boundingBox()
    if (!box) throw new Error(`No visible element has the text "${text}"`)
    await this.page.mouse.move(box.x + SWIPE_DISTANCE_PT, box.y)
    await this.page.mouse.down()
    await this.page.mouse.move(box.x, box.y, { steps: 8 })
    await this.page.mouse.up()
  }
}
