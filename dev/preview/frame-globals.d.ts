// The globals that the page shares with its same-origin frames.
import type { WindowApi } from '../../apps/mac/src/app/window-api'
import type { InPageExtension } from '../extension/in-page-extension'
import type { SimulatedPhone } from './phone/simulated-phone'

declare global {
  interface Window {
    /** Set by the page. */
    previewWindowApi: WindowApi
    /** Set by the phone frame. */
    simulatedPhone: SimulatedPhone
    /** Set by the article frame, once it has loaded. */
    inPageExtension?: InPageExtension
  }
}
