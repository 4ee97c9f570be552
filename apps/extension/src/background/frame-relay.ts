import type { Paragraph, RestMessage } from '@tellpad/shared/fact-check'
import type { BackgroundMessage, CheckOutcome, ContentMessage, PortHandler } from '../messages'
import type { MacConnection } from './mac-connection'
import { sanitizeTitle } from './page-title'
import { segmentBlocks } from './segmentation/paragraphs'
import type { Segmenter } from './segmentation/sentences'

interface Frame {
  url: string
  isAllowed: () => boolean
  send: (message: BackgroundMessage) => void
}

interface CurrentRest {
  frameId: string
  message: RestMessage
  isDelivered: boolean
  releaseConnection: () => void
}

/** Paragraph ids are unique within a frame, so the Mac app gets `FRAME_ID/PARAGRAPH_ID`. */
const ID_SEPARATOR = '/'

/** Relays between the Mac app and the content scripts of all frames. One rest is current at most. */
export class FrameRelay {
  private readonly frames = new Map<string, Frame>()
  private rest: CurrentRest | null = null

  constructor(
    private readonly connection: MacConnection,
    private readonly segmenter: Segmenter,
  ) {
    connection.events.on('stateChange', () => this.deliverRest())
    connection.events.on('outcome', (outcome) => this.routeOutcome(outcome))
  }

  connectFrame(frame: Frame): PortHandler<ContentMessage> {
    const frameId = crypto.randomUUID()
    this.frames.set(frameId, frame)
    this.stopDisallowedFrames()
    return {
      handleMessage: (message) => this.handleMessage(frameId, message),
      handleDisconnect: () => this.removeFrame(frameId),
    }
  }

  stopDisallowedFrames(): void {
    for (const [frameId, frame] of this.frames) {
      if (frame.isAllowed()) continue
      this.removeFrame(frameId)
      frame.send({ t: 'stop' })
    }
  }

  private removeFrame(frameId: string): void {
    this.endRest(frameId)
    this.frames.delete(frameId)
  }

  private handleMessage(frameId: string, message: ContentMessage): void {
    const frame = this.frames.get(frameId)
    if (!frame) return
    switch (message.t) {
      case 'segment': {
        const segmentation = segmentBlocks(message.blocks, message.offset, this.segmenter)
        return frame.send({ t: 'segmented', requestId: message.requestId, segmentation })
      }
      case 'rest': {
        const title = sanitizeTitle(message.title, frame.url)
        return this.startRest(frameId, { ...message, title })
      }
      case 'leave':
        return this.endRest(frameId)
      case 'dismissCard':
        return this.frames.forEach(({ send }) => send(message))
    }
  }

  private startRest(frameId: string, message: RestMessage): void {
    if (this.rest && this.rest.frameId !== frameId) {
      this.frames.get(this.rest.frameId)?.send({ t: 'restReplaced' })
    }
    this.rest?.releaseConnection()
    const releaseConnection = this.connection.acquire()
    this.rest = { frameId, message, isDelivered: false, releaseConnection }
    this.deliverRest()
  }

  private endRest(frameId: string): void {
    if (this.rest?.frameId !== frameId) return
    this.rest.releaseConnection()
    this.rest = null
    this.connection.send({ t: 'leave' })
  }

  /** Sends the current rest when the Mac app becomes ready for it, and no text before that. */
  private deliverRest(): void {
    const state = this.connection.getState()
    const isReady = state.status === 'connected' && state.pauseReason === null
    if (!this.rest || this.rest.isDelivered === isReady) return

    const { frameId, message } = this.rest
    this.rest.isDelivered = isReady
    this.frames.get(frameId)?.send({ t: 'restStatus', isDelivered: isReady })
    if (!isReady) return

    const prefixId = ({ id, sentences }: Paragraph): Paragraph => ({
      id: frameId + ID_SEPARATOR + id,
      sentences,
    })
    this.connection.send({
      ...message,
      paragraph: prefixId(message.paragraph),
      nextParagraphs: state.checkAhead ? message.nextParagraphs.map(prefixId) : [],
    })
  }

  private routeOutcome(outcome: CheckOutcome): void {
    const [frameId = '', paragraphId = ''] = outcome.paragraphId.split(ID_SEPARATOR)
    this.frames.get(frameId)?.send({ ...outcome, paragraphId })
  }
}
