import type { InputAction, Phase } from '../gestures/input-action'
import type { TrackpadSettings } from '../gestures/trackpad-settings'
import type { Point } from './core-graphics'
import { DeltaAccumulator, isZeroDelta } from './delta-accumulator'
import { FIELD, GESTURE_SUBTYPE, MOMENTUM_PHASE, PHASE, TAP } from './event-constants'
import type { EventPoster } from './event-poster'

const PIXELS_PER_LINE = 10
/** 1.0 in 16.16 fixed point. */
const FIXED_POINT_ONE = 65_536
const GESTURE_UNITS_PER_PIXEL = 1.67
const ZERO_DELTA: Point = { x: 0, y: 0 }

type ScrollAction = Extract<InputAction, { type: 'scroll' }>

function convertToFixedPointLines(pixels: number): number {
  return Math.round((pixels / PIXELS_PER_LINE) * FIXED_POINT_ONE)
}

/** Posts scrolls as a trackpad does: only `began` and `changed` have a delta, and it is nonzero. */
export class ScrollDriver {
  private readonly pixelAccumulator = new DeltaAccumulator()
  private readonly lineAccumulator = new DeltaAccumulator()
  private readonly hasBegun = { fingers: false, momentum: false }

  constructor(
    private readonly poster: EventPoster,
    private readonly getSettings: () => TrackpadSettings,
  ) {}

  performScroll({ dx, dy, phase, isMomentum }: ScrollAction): void {
    const source = isMomentum ? 'momentum' : 'fingers'
    const pixels = this.pixelAccumulator.addDelta(dx, dy)
    if (!isZeroDelta(pixels)) {
      this.postPhase(pixels, this.hasBegun[source] ? 'changed' : 'began', isMomentum)
      this.hasBegun[source] = true
    }
    if (this.hasBegun[source] && (phase === 'ended' || phase === 'cancelled')) {
      this.hasBegun[source] = false
      this.postPhase(ZERO_DELTA, phase, isMomentum)
      if (isMomentum || !this.getSettings().momentumScrolling) this.stopAppMomentum()
    }
  }

  private postPhase(pixels: Point, phase: Phase, isMomentum: boolean): void {
    if (isMomentum) return this.postScroll(pixels, PHASE.none, MOMENTUM_PHASE[phase])
    this.postFingerScroll(pixels, PHASE[phase])
  }

  /** Some views generate their own momentum. Two fingers that land and lift stop it. */
  private stopAppMomentum(): void {
    this.postFingerScroll(ZERO_DELTA, PHASE.mayBegin)
    this.postFingerScroll(ZERO_DELTA, PHASE.cancelled)
  }

  /** Apps track a two-finger page swipe from the gesture event that follows each scroll event. */
  private postFingerScroll(pixels: Point, phase: number): void {
    this.postScroll(pixels, phase, MOMENTUM_PHASE.none)
    if (!this.getSettings().twoFingerPageSwipe) return
    this.poster.postGestureEvent(
      TAP.session,
      GESTURE_SUBTYPE.scroll,
      [[FIELD.gesturePhase, phase]],
      [
        [FIELD.gestureScrollX, pixels.x * GESTURE_UNITS_PER_PIXEL],
        [FIELD.gestureScrollY, pixels.y * GESTURE_UNITS_PER_PIXEL],
      ],
    )
  }

  private postScroll(pixels: Point, phase: number, momentumPhase: number): void {
    const { x, y } = pixels
    const lines = this.lineAccumulator.addDelta(x / PIXELS_PER_LINE, y / PIXELS_PER_LINE)
    this.poster.postScrollEvent(pixels, [
      // Whole lines come first, because setting them overwrites the other deltas of their axis.
      [FIELD.scrollLinesY, lines.y],
      [FIELD.scrollLinesX, lines.x],
      [FIELD.scrollPixelsY, y],
      [FIELD.scrollPixelsX, x],
      [FIELD.scrollFixedPointLinesY, convertToFixedPointLines(y)],
      [FIELD.scrollFixedPointLinesX, convertToFixedPointLines(x)],
      [FIELD.scrollIsContinuous, 1],
      [FIELD.scrollIsInverted, Number(this.getSettings().naturalScrolling)],
      [FIELD.scrollPhase, phase],
      [FIELD.momentumPhase, momentumPhase],
    ])
  }
}
