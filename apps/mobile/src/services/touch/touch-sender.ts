import type { Unsubscribe } from 'nanoevents'
import type { LinkState, MacLink } from '../link/types'
import { FingerReporter } from './finger-reporter'
import { MenuGesture } from './menu-gesture'
import type { RawTouch, RawTouchEvent } from './raw-touch'
import { isInMenuCorner, type ZoneLayout } from './zone-layout'

/**
 * Sends the responder events of one childless View to the Mac as raw touches. The View fills the
 * root view. Touches are ignored until `setLayout` has been called.
 */
export class TouchSender {
  private layout: ZoneLayout | null = null
  /** An end event that may still turn out to be a cancellation. */
  private pendingEnd: RawTouchEvent | null = null
  private readonly reporter: FingerReporter
  private readonly menuGesture: MenuGesture
  private readonly unsubscribeFromLink: Unsubscribe

  constructor(
    private readonly macLink: MacLink,
    onMenuGesture: () => void,
  ) {
    this.reporter = new FingerReporter((message) => macLink.send(message))
    this.menuGesture = new MenuGesture(() => {
      this.cancelTouches()
      onMenuGesture()
    })
    this.unsubscribeFromLink = macLink.onState((linkState) => this.handleLinkState(linkState))
  }

  setLayout(layout: ZoneLayout): void {
    // A hidden View measures 0 × 0, which cannot scale a coordinate.
    if (layout.width <= 0 || layout.height <= 0) return
    const isResized = layout.width !== this.layout?.width || layout.height !== this.layout.height
    this.layout = layout
    if (!isResized) return
    // A rotation changes every finger's coordinates, which the Mac would take for movement.
    if (this.reporter.fingerCount > 0) this.cancelTouches()
    this.sendSurfaceSize()
  }

  /** For `onResponderStart`. */
  handleStart({ changedTouches, timestamp }: RawTouchEvent): void {
    this.commitPendingEnd()
    if (!this.layout) return
    // A reused identifier means that an end event was lost.
    if (changedTouches.some((touch) => this.reporter.hasFinger(touch))) this.cancelTouches()

    for (const touch of changedTouches) {
      this.reporter.addFinger(touch, this.layout)
      if (isInMenuCorner(this.layout, touch.pageX, touch.pageY)) {
        this.menuGesture.addFinger(touch, timestamp)
      }
    }
    this.reporter.reportChanges(timestamp)
  }

  /** For `onResponderMove`. It reads `touches`: a coalesced event's `changedTouches` is partial. */
  handleMove({ touches, timestamp }: RawTouchEvent): void {
    this.commitPendingEnd()
    for (const touch of touches) this.moveFinger(touch, timestamp)
    this.reporter.reportChanges(timestamp)
  }

  /**
   * For `onResponderEnd`. When the OS cancels a touch, React Native calls `onResponderEnd` and
   * then `onResponderTerminate` in one call stack, with an event that looks like a lift. The Mac
   * would take `ended` for a tap, so it is sent in a microtask unless `cancelTouches` comes first.
   */
  handleEnd(event: RawTouchEvent): void {
    this.commitPendingEnd()
    this.pendingEnd = event
    void Promise.resolve().then(() => this.commitPendingEnd())
  }

  /** For `onResponderTerminate` and loss of focus. Fingers still down are ignored from now on. */
  cancelTouches(): void {
    this.pendingEnd = null
    this.reporter.clearFingers()
    this.menuGesture.clearFingers()
    this.macLink.send({ t: 'touchCancel' })
  }

  dispose(): void {
    this.cancelTouches()
    this.unsubscribeFromLink()
  }

  private commitPendingEnd(): void {
    if (!this.pendingEnd) return
    const { changedTouches, timestamp } = this.pendingEnd
    this.pendingEnd = null

    for (const touch of changedTouches) {
      this.moveFinger(touch, timestamp)
      this.reporter.removeFinger(touch)
      this.menuGesture.removeFinger(touch)
    }
    this.reporter.reportChanges(timestamp)
  }

  private moveFinger(touch: RawTouch, timestamp: number): void {
    this.menuGesture.moveFinger(touch)
    if (this.layout && !this.menuGesture.isDriftSuppressed(touch, timestamp)) {
      this.reporter.moveFinger(touch, this.layout)
    }
  }

  /** A new session starts with no fingers. The menu gesture works in every link state. */
  private handleLinkState({ state }: LinkState): void {
    if (state !== 'connected') return
    this.reporter.clearFingers()
    this.sendSurfaceSize()
  }

  private sendSurfaceSize(): void {
    if (!this.layout) return
    this.macLink.send({ t: 'surfaceSize', width: this.layout.width, height: this.layout.height })
  }
}
