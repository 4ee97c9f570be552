import type { PhoneMessage, TouchMessage, TouchZone } from '@tellpad/shared/protocol'
import { Timer } from './timer'

const MOVE_INTERVAL_MS = 1_000 / 120

function isMove({ points }: TouchMessage): boolean {
  return points.every((point) => point.phase === 'moved')
}

function mergeMoves(older: TouchMessage, newer: TouchMessage): TouchMessage {
  const keptPoints = older.points.filter(({ id }) => !newer.points.some((point) => point.id === id))
  return { ...newer, points: [...keptPoints, ...newer.points] }
}

/**
 * Limits each zone's moves to an average of 120 Hz with a burst of two. A move that must wait, for
 * that limit or for the socket to drain, is merged with later ones. No other message waits or is
 * dropped, and none overtakes a move.
 */
export class MoveThrottle {
  /** The moves that wait, the one with the oldest `ts` first. */
  private readonly pendingMoves = new Map<TouchZone, TouchMessage>()
  /** The earliest time of each zone's next move. */
  private readonly nextMoveTimesMs = new Map<TouchZone, number>()
  private hasBackpressure = false
  private readonly rateTimer = new Timer(() => this.writeDueMoves())

  /** `writeToSocket` returns false under backpressure. */
  constructor(private readonly writeToSocket: (message: PhoneMessage) => boolean) {}

  sendMessage(message: PhoneMessage): void {
    if (message.t === 'touch' && isMove(message)) {
      this.enqueueMove(message)
      this.writeDueMoves()
    } else {
      for (const move of this.pendingMoves.values()) this.writeMessage(move)
      this.clearMoves()
      this.writeMessage(message)
    }
  }

  handleDrain(): void {
    this.hasBackpressure = false
    this.writeDueMoves()
  }

  clearMoves(): void {
    this.pendingMoves.clear()
    this.rateTimer.stop()
  }

  private enqueueMove(move: TouchMessage): void {
    const olderMove = this.pendingMoves.get(move.zone)
    // Deleting the key first puts the merged move at the end of the map.
    this.pendingMoves.delete(move.zone)
    this.pendingMoves.set(move.zone, olderMove ? mergeMoves(olderMove, move) : move)
  }

  private writeDueMoves(): void {
    const nowMs = performance.now()
    for (const move of this.pendingMoves.values()) {
      if (this.hasBackpressure) return
      const dueTimeMs = this.nextMoveTimesMs.get(move.zone) ?? -Infinity
      if (nowMs < dueTimeMs) return this.rateTimer.start(Math.ceil(dueTimeMs - nowMs))

      // After a pause the next move is due at once, which is the burst of two.
      this.nextMoveTimesMs.set(move.zone, Math.max(dueTimeMs + MOVE_INTERVAL_MS, nowMs))
      this.pendingMoves.delete(move.zone)
      this.writeMessage(move)
    }
  }

  private writeMessage(message: PhoneMessage): void {
    if (!this.writeToSocket(message)) this.hasBackpressure = true
  }
}
