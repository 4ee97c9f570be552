import type { CheckerMessage, PauseReason, RestMessage } from '@tellpad/shared/fact-check'
import type { SiteChoices } from './sites/site-policy'

/** Visible text between two block boundaries, or a window into it if it is very long. */
export interface TextBlock {
  /** Whitespace is not collapsed. `\n` is a preformatted newline, and `LINE_BREAK` is a `<br>`. */
  text: string
  language: string
  isStartTruncated: boolean
  isEndTruncated: boolean
}

export const LINE_BREAK = '\u2028'

/** `start` and `end` are UTF-16 offsets into the text of a `TextBlock`. */
export interface TextSpan {
  text: string
  start: number
  end: number
}

export interface SegmentedParagraph {
  blockIndex: number
  sentences: TextSpan[]
}

export interface Segmentation {
  paragraph: SegmentedParagraph
  sentenceIndex: number
  nextParagraphs: SegmentedParagraph[]
}

export type CheckOutcome = Extract<CheckerMessage, { t: 'result' | 'checkError' }>

/** Content script → background. */
export type ContentMessage =
  /** The cursor is on `blocks[0].text[offset]`. */
  | { t: 'segment'; requestId: number; blocks: TextBlock[]; offset: number }
  | RestMessage
  | { t: 'leave' }
  /** The user pressed Escape in a frame that has no card. Only the focused frame gets the key. */
  | { t: 'dismissCard' }

/** Background → content script. */
export type BackgroundMessage =
  | { t: 'segmented'; requestId: number; segmentation: Segmentation | null }
  /** Whether the Mac app has the current rest. It has not while it is paused or unreachable. */
  | { t: 'restStatus'; isDelivered: boolean }
  /** The cursor now rests in another frame, so this frame's rest may get no answer. */
  | { t: 'restReplaced' }
  | { t: 'dismissCard' }
  /** The site policy does not allow this frame. */
  | { t: 'stop' }
  | CheckOutcome

export type ConnectionState =
  | { status: 'connecting' | 'unreachable' | 'denied' }
  | { status: 'approvalPending'; confirmationCode: string }
  | { status: 'versionMismatch'; isMacAppOlder: boolean }
  | { status: 'connected'; pauseReason: PauseReason | null; checkAhead: boolean }

export type SiteCommand =
  { t: 'setSite'; hostname: string; isOn: boolean } | { t: 'setAllSites'; isOn: boolean }

/** Popup → background. */
export type PopupCommand =
  SiteCommand | { t: 'setPort'; port: number } | { t: 'requestApproval' } | { t: 'resetSettings' }

/** Background → popup. */
export interface PopupState {
  connection: ConnectionState
  siteChoices: SiteChoices
  port: number
  settingsError: 'unreadable' | 'saveFailed' | null
}

/** The background's end of a port. */
export interface PortHandler<Message> {
  handleMessage(message: Message): void
  handleDisconnect(): void
}
