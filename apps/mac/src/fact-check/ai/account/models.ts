import { z } from 'zod'
import { callProvider } from '../responses/call-provider'
import type { ApiAccess } from '../types'

export const SETUP_REQUEST_TIMEOUT_MS = 15_000

const FALLBACK_MODEL = 'gpt-5.6-luna'
/** Small models, which cost least and answer soonest, in order of preference. */
const PREFERRED_MODELS = ['gpt-6-luna', FALLBACK_MODEL, 'gpt-5.4-mini']
const SMALL_MODEL = /-(luna|mini)$/

const NON_TEXT_MODEL = /audio|dall-e|embed|image|moderation|realtime|transcribe|tts|whisper/
const OPENAI_SEARCH_MODEL = /^gpt-(4o|4\.1|[5-9]|\d\d)/
/** Dated snapshots, and variants that are specialized, take minutes or may lack the search tool. */
const OPENAI_EXCLUDED_VARIANT = /-(\d{4}|chat|codex|nano|pro|search)\b/

const apiKeyModelListSchema = z
  .object({ data: z.array(z.object({ id: z.string() })) })
  .transform(({ data }) => data.map(({ id }) => id).sort())

const chatGptModelListSchema = z
  .object({ models: z.array(z.object({ slug: z.string(), visibility: z.string() })) })
  .transform(({ models }) =>
    models.filter(({ visibility }) => visibility === 'list').map(({ slug }) => slug),
  )

/** The request is free of charge. Rejects only with a CheckError. */
export function fetchModels(access: ApiAccess, signal: AbortSignal): Promise<string[]> {
  const schema = access.kind === 'chatGpt' ? chatGptModelListSchema : apiKeyModelListSchema
  return callProvider(
    { access, signal, timeoutMs: SETUP_REQUEST_TIMEOUT_MS },
    // `client.models.list` reads only `data`, which a ChatGPT plan's list does not have.
    async (client, options) => schema.parse(await client.get('/models', options)),
  )
}

/** A model list states no capabilities, so these two tests use the name. */
export function isTextModel(model: string): boolean {
  return !NON_TEXT_MODEL.test(model)
}

export function isUsableOpenAiModel(model: string): boolean {
  return (
    isTextModel(model) && OPENAI_SEARCH_MODEL.test(model) && !OPENAI_EXCLUDED_VARIANT.test(model)
  )
}

export function selectDefaultModel(models: string[]): string {
  return (
    PREFERRED_MODELS.find((model) => models.includes(model)) ??
    models.findLast((model) => SMALL_MODEL.test(model)) ??
    models[0] ??
    FALLBACK_MODEL
  )
}
