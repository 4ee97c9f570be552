import type { PhoneMessage, TouchMessage } from '@tellpad/shared/protocol'
import { GestureRecognizer } from '../gestures/gesture-recognizer'
import type { InputAction } from '../gestures/input-action'
import type { TrackpadSettings } from '../gestures/trackpad-settings'
import { DelayTracker } from './delay-tracker'
import type { PhoneConnection } from './phone-connection'

/** A touch that arrives later than this was queued behind a network stall. */
const MAX_TOUCH_DELAY_MS = 500

interface PhoneSessionOptions {
  getSettings: () => TrackpadSettings
  onAction: (action: InputAction) => void
  onFactAlertsChange: (isEnabled: boolean) => void
}

/** Routes an authenticated phone's messages to its own gesture recognizer, until it disconnects. */
export function startPhoneSession(
  connection: PhoneConnection,
  { getSettings, onAction, onFactAlertsChange }: PhoneSessionOptions,
): void {
  const proofArrivalMs = performance.now()
  const delayTracker = new DelayTracker()
  const recognizer = new GestureRecognizer({
    getSettings,
    onAction,
    onHaptic: (kind) => connection.send({ t: 'haptic', kind }),
  })

  function handleTouch(message: TouchMessage): void {
    const delayMs = delayTracker.measureDelay(message.ts, performance.now())
    if (delayMs > MAX_TOUCH_DELAY_MS) recognizer.handleStaleTouch(message)
    else recognizer.handleTouch(message)
  }

  function handleMessage(message: PhoneMessage): void {
    switch (message.t) {
      case 'touch':
        return handleTouch(message)
      case 'proofTime':
        return delayTracker.addSample(message.ts, proofArrivalMs)
      case 'touchCancel':
        return recognizer.cancelTouches()
      case 'surfaceSize':
        return recognizer.setSurfaceSize(message)
      case 'factAlerts':
        return onFactAlertsChange(message.enabled)
      case 'ping':
        return connection.send({ t: 'pong' })
    }
  }

  connection.events.on('message', handleMessage)
  connection.events.on('silence', () => recognizer.cancelTouches())
  connection.events.on('close', () => recognizer.cancelTouches())
}
