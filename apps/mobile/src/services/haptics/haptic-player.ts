import type { HapticKind, VerdictLevel } from '@tellpad/shared/protocol'
import { CLICK_PATTERNS, GESTURE_PATTERN, getPatternDurationMs, VERDICT_PATTERNS } from './patterns'
import type { ClickStrength, HapticEngine } from './types'

export interface HapticSettings {
  clickStrength: ClickStrength
  gestureConfirm: boolean
  vibrateOnCorrect: boolean
  factAlerts: boolean
  showZoneGuides: boolean
}

/** A claim that vibrated stays silent for this long. */
const CLAIM_REPEAT_INTERVAL_MS = 10_000
/** Click and gesture vibrations are dropped until this long after a fact alert's last pulse. */
const ALERT_PRIORITY_MS = 100
/** Far more claims than a reader can rest on in CLAIM_REPEAT_INTERVAL_MS. */
const MAX_TRACKED_CLAIMS = 256

/** Decides which of the Mac's messages vibrate the phone. It never delays a vibration. */
export class HapticPlayer {
  /** The time of each claim's last alert, oldest first. Times are from `performance.now()`. */
  private readonly alertTimeMsByClaimId = new Map<string, number>()
  private feedbackResumeTimeMs = -Infinity

  constructor(
    private readonly engine: HapticEngine,
    private readonly getSettings: () => HapticSettings,
  ) {}

  playFeedback(kind: HapticKind): void {
    if (performance.now() < this.feedbackResumeTimeMs) return

    const { clickStrength, gestureConfirm } = this.getSettings()
    if (kind === 'click' && clickStrength !== 'off') {
      this.engine.playPattern(CLICK_PATTERNS[clickStrength])
    } else if (kind === 'gesture' && gestureConfirm) {
      this.engine.playPattern(GESTURE_PATTERN)
    }
  }

  playVerdict(level: VerdictLevel, claimId: string): void {
    const nowMs = performance.now()
    if (!this.isAlertEnabled(level) || this.hasRecentAlert(claimId, nowMs)) return

    const pattern = VERDICT_PATTERNS[level]
    this.engine.playPattern(pattern)
    this.recordAlert(claimId, nowMs)
    this.feedbackResumeTimeMs = Math.max(
      this.feedbackResumeTimeMs,
      nowMs + getPatternDurationMs(pattern) + ALERT_PRIORITY_MS,
    )
  }

  private isAlertEnabled(level: VerdictLevel): boolean {
    const { factAlerts, vibrateOnCorrect } = this.getSettings()
    return factAlerts && (level !== 'true' || vibrateOnCorrect)
  }

  private hasRecentAlert(claimId: string, nowMs: number): boolean {
    const alertTimeMs = this.alertTimeMsByClaimId.get(claimId)
    return alertTimeMs !== undefined && nowMs - alertTimeMs < CLAIM_REPEAT_INTERVAL_MS
  }

  private recordAlert(claimId: string, nowMs: number): void {
    // Deleting first moves the claim to the end of the map's insertion order.
    this.alertTimeMsByClaimId.delete(claimId)
    this.alertTimeMsByClaimId.set(claimId, nowMs)

    for (const oldestClaimId of this.alertTimeMsByClaimId.keys()) {
      if (this.alertTimeMsByClaimId.size <= MAX_TRACKED_CLAIMS) break
      this.alertTimeMsByClaimId.delete(oldestClaimId)
    }
  }
}
