import { z } from 'zod'
import { verdictLevelSchema } from '../protocol/messages'
import { CHECK_AHEAD_PARAGRAPH_COUNT, MAX_PARAGRAPH_LENGTH, MAX_TITLE_LENGTH } from './constants'

const paragraphIdSchema = z.string().min(1).max(64)

/** The text of one AI request: a paragraph of the page, or one part of a longer paragraph. */
const paragraphSchema = z.object({
  /** Chosen by the extension, and echoed in `result` and `checkError`. */
  id: paragraphIdSchema,
  sentences: z
    .array(z.string().min(1))
    .min(1)
    .refine((sentences) => sentences.join('').length <= MAX_PARAGRAPH_LENGTH),
})

export const sourceSchema = z.object({ title: z.string(), url: z.url({ protocol: /^https?$/ }) })

const verdictSchema = z.object({
  level: verdictLevelSchema,
  correction: z.string().nullable(),
  sources: z.array(sourceSchema),
})

const pauseReasonSchema = z.enum(['noAi', 'noPhone', 'alertsOff'])

const checkErrorCodeSchema = z.enum([
  'invalidKey',
  'noCredit',
  'rateLimited',
  'signInExpired',
  'planNotEligible',
  'planLimitReached',
  'modelUnavailable',
  'searchUnavailable',
  'refused',
  'timeout',
  'offline',
  'invalidResponse',
  'serviceError',
  'dailyLimitReached',
])

/** Extension → Mac app. */
export const extensionMessageSchema = z.discriminatedUnion('t', [
  /** The first message. `token` is random, generated once by the extension. */
  z.object({
    t: z.literal('hello'),
    v: z.int(),
    token: z.string().min(32).max(128),
  }),
  /** The cursor rests on `paragraph.sentences[sentenceIndex]` until the next `rest` or `leave`. */
  z.object({
    t: z.literal('rest'),
    title: z.string().max(MAX_TITLE_LENGTH),
    paragraph: paragraphSchema,
    sentenceIndex: z.int().min(0),
    nextParagraphs: z.array(paragraphSchema).max(CHECK_AHEAD_PARAGRAPH_COUNT),
  }),
  z.object({ t: z.literal('leave') }),
  z.object({ t: z.literal('ping') }),
])

/** Mac app → extension. */
export const checkerMessageSchema = z.discriminatedUnion('t', [
  z.object({ t: z.literal('unsupportedVersion'), v: z.int() }),
  /** The popup and the menu bar window both show `confirmationCode`, for the user to compare. */
  z.object({ t: z.literal('approvalPending'), confirmationCode: z.string() }),
  z.object({ t: z.literal('approvalDenied') }),
  /** Sent once the token is approved, and on each change. */
  z.object({
    t: z.literal('status'),
    pauseReason: pauseReasonSchema.nullable(),
    checkAhead: z.boolean(),
  }),
  /** One entry per sentence. A sentence that states no checkable fact has null. */
  z.object({
    t: z.literal('result'),
    paragraphId: paragraphIdSchema,
    verdicts: z.array(verdictSchema.nullable()),
  }),
  z.object({
    t: z.literal('checkError'),
    paragraphId: paragraphIdSchema,
    code: checkErrorCodeSchema,
  }),
  z.object({ t: z.literal('pong') }),
])

export type Paragraph = z.infer<typeof paragraphSchema>
export type Source = z.infer<typeof sourceSchema>
export type Verdict = z.infer<typeof verdictSchema>
export type PauseReason = z.infer<typeof pauseReasonSchema>
export type CheckErrorCode = z.infer<typeof checkErrorCodeSchema>
export type ExtensionMessage = z.infer<typeof extensionMessageSchema>
export type RestMessage = Extract<ExtensionMessage, { t: 'rest' }>
export type CheckerMessage = z.infer<typeof checkerMessageSchema>
