import { z } from 'zod'

export const MAX_DAILY_LIMIT = 5_000

export const dailyLimitSchema = z.int().min(1).max(MAX_DAILY_LIMIT)

/** What the menu bar window can ask of the fact checker. */
export const factCheckCommandSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('signInWithChatGpt') }),
  /** Ends a sign-in or key verification in progress, and clears a setup failure. */
  z.object({ type: z.literal('cancelAiSetup') }),
  /** The fields are as typed. An empty `baseUrl` is OpenAI, and an empty `model` is the default. */
  z.object({
    type: z.literal('saveApiKey'),
    apiKey: z.string(),
    baseUrl: z.string(),
    model: z.string(),
  }),
  z.object({ type: z.literal('selectModel'), model: z.string().trim().min(1) }),
  z.object({ type: z.literal('retryAiCredentials') }),
  z.object({ type: z.literal('removeAi') }),
  z.object({ type: z.literal('setCheckAhead'), isEnabled: z.boolean() }),
  z.object({ type: z.literal('setDailyLimit'), dailyLimit: dailyLimitSchema }),
  z.object({ type: z.literal('answerApproval'), requestId: z.string(), isApproved: z.boolean() }),
  z.object({ type: z.literal('revokeExtensions') }),
])

export type FactCheckCommand = z.infer<typeof factCheckCommandSchema>
