import type { BackgroundMessage, CheckOutcome } from '../messages'
import type { BackgroundLink } from './background-link'
import { Card } from './card/card'
import { StatusIndicator } from './card/status-indicator'
import { addTrustedListener, type CursorListener } from './cursor-events'
import type { Point } from './geometry'
import { ParagraphStore, serializeParagraph } from './paragraph-store'
import { RestTracker } from './rest-tracker'
import { SentenceFinder, type SentenceMatch } from './sentence-finder'
import { FlatTree } from './text/flat-tree'

interface ContentPlatform {
  link: BackgroundLink
  watchCursor: (listener: CursorListener, signal: AbortSignal) => void
  getShadowRoot: (element: Element) => ShadowRoot | null
}

/** Runs until the background sends `stop`, which aborts the returned signal. */
export function startContentScript(platform: ContentPlatform): AbortSignal {
  const { link } = platform
  const lifetime = new AbortController()
  const tree = new FlatTree(platform.getShadowRoot)
  const store = new ParagraphStore()
  const finder = new SentenceFinder(link, tree, store)
  const card = new Card(tree)
  const indicator = new StatusIndicator(tree)
  let isAwaitingOutcome = false
  const tracker = new RestTracker<SentenceMatch>({
    findSentence: async (point) => (card.isAtPoint(point) ? null : finder.findSentence(point)),
    measureSentence: ({ sentence }) => sentence.measureRects(),
    onRest: handleRest,
    onMiss: (point) => card.closeUnlessNear(point),
    onLeave: handleLeave,
    onSentenceMove: () => card.close(),
  })

  function handleRest({ sentence, paragraph, nextParagraphs }: SentenceMatch, point: Point): void {
    link.send({
      t: 'rest',
      title: document.title,
      paragraph: serializeParagraph(paragraph),
      sentenceIndex: paragraph.sentences.indexOf(sentence),
      nextParagraphs: nextParagraphs.map(serializeParagraph),
    })
    card.setAnchor(sentence, point)
    card.showVerdict()
  }

  function handleLeave(): void {
    isAwaitingOutcome = false
    link.send({ t: 'leave' })
    indicator.hide()
  }

  function handleOutcome(outcome: CheckOutcome): void {
    if (outcome.t === 'result') store.setVerdicts(outcome.paragraphId, outcome.verdicts)
    const match = tracker.getSentence()
    if (match?.paragraph.id !== outcome.paragraphId) return

    isAwaitingOutcome = false
    indicator.hide()
    if (outcome.t === 'result' || match.sentence.alertVerdict) card.showVerdict()
    else if (card.isErrorDismissed(outcome.code)) indicator.showError(match.sentence, outcome.code)
    else card.showError(outcome.code)
  }

  function handleRestStatus(isDelivered: boolean): void {
    const sentence = tracker.getSentence()?.sentence
    isAwaitingOutcome = isDelivered && sentence !== undefined
    if (isDelivered && sentence && !sentence.alertVerdict) indicator.showChecking(sentence)
    else indicator.hide()
  }

  function handleMessage(message: BackgroundMessage): void {
    if (message.t === 'result' || message.t === 'checkError') handleOutcome(message)
    if (message.t === 'restStatus') handleRestStatus(message.isDelivered)
    if (message.t === 'restReplaced') tracker.endRest()
    if (message.t === 'dismissCard') card.dismiss()
    if (message.t === 'stop') stopContentScript()
  }

  /** The browser can stop the background during a check, which the Mac app still completes. */
  function handleDisconnect(): void {
    if (isAwaitingOutcome) tracker.repeatRest()
    else tracker.endRest()
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== 'Escape') return
    if (!card.isOpen()) return link.send({ t: 'dismissCard' })
    // The key closes the card only, not the page's dialog under it.
    event.preventDefault()
    event.stopPropagation()
    card.dismiss()
  }

  function handleMove(point: Point): void {
    // The background starts during the rest delay, not after it.
    link.connect()
    if (!lifetime.signal.aborted) tracker.handleMove(point)
  }

  function handleScroll(): void {
    tracker.handleScroll()
    if (tracker.getSentence()) card.updatePosition()
    else card.close()
  }

  function handleExit(): void {
    tracker.handleInterrupt()
    card.close()
  }

  function stopContentScript(): void {
    lifetime.abort()
    handleExit()
    store.clear()
  }

  link.events.on('message', handleMessage)
  link.events.on('disconnect', handleDisconnect)
  addTrustedListener('keydown', handleKeyDown, { signal: lifetime.signal })
  platform.watchCursor(
    { handleMove, handleScroll, handleExit, handleInterrupt: () => tracker.handleInterrupt() },
    lifetime.signal,
  )
  return lifetime.signal
}
