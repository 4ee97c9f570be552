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

/** Decides which of the Mac's messages vibrate the phone. It never delays a vibration. */
export class HapticPlayer {
  /** The claims that must stay silent, and when each vibrated. Times are from `performance.now()`. */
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
    this.removeExpiredClaims(nowMs)
    if (!this.isAlertEnabled(level) || this.alertTimeMsByClaimId.has(claimId)) return

    const pattern = VERDICT_PATTERNS[level]
    this.engine.playPattern(pattern)
    this.alertTimeMsByClaimId.set(claimId, nowMs)
    this.feedbackResumeTimeMs = Math.max(
      this.feedbackResumeTimeMs,
      nowMs + getPatternDurationMs(pattern) + ALERT_PRIORITY_MS,
    )
  }

  private isAlertEnabled(level: VerdictLevel): boolean {
    const { factAlerts, vibrateOnCorrect } = this.getSettings()
    return factAlerts && (level !== 'true' || vibrateOnCorrect)
  }

  private removeExpiredClaims(nowMs: number): void {
    for (const [claimId, alertTimeMs] of this.alertTimeMsByClaimId) {
      if (nowMs - alertTimeMs >= CLAIM_REPEAT_INTERVAL_MS) this.alertTimeMsByClaimId.delete(claimId)
    }
  }
}
