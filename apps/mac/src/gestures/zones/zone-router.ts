import type { GestureOutput } from '../output/gesture-output'
import { Pad } from '../pad/pad'
import type { Finger } from '../touch/finger'
import type { FingerEvent } from '../touch/finger-event'
import type { TouchClock } from '../touch/touch-clock'
import { ButtonZones } from './button-zones'

/** Assigns each finger to the button zones or to the pad, which includes the scroll strip. */
export class ZoneRouter {
  private readonly pad: Pad
  private readonly buttonZones: ButtonZones

  constructor(
    clock: TouchClock,
    private readonly output: GestureOutput,
  ) {
    this.pad = new Pad(clock, output)
    this.buttonZones = new ButtonZones(output, () => this.pad.handleButtonPress())
  }

  handleEvent(event: FingerEvent): void {
    switch (event.type) {
      case 'down':
        this.addFinger(event.finger)
        break
      case 'update':
        this.buttonZones.updateFingers()
        this.pad.updateFingers()
        break
      case 'up':
        this.buttonZones.removeFinger(event.finger)
        this.pad.removeFinger(event)
        break
    }
  }

  private addFinger(finger: Finger): void {
    if (this.buttonZones.hasPressedButton()) finger.canClick = false
    finger.hasStoppedMomentum = this.output.momentum.isRunning()
    this.output.momentum.stopMomentum()

    const landingFinger = this.buttonZones.takeLandingFinger()
    if (landingFinger) this.pad.addFinger(landingFinger)

    const isInButtonZone = finger.zone === 'left' || finger.zone === 'right'
    if (isInButtonZone && !this.pad.isCapturingFingers()) this.buttonZones.addFinger(finger)
    else this.pad.addFinger(finger)
  }
}
