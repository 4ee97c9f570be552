import type { Model } from 'openai/resources/models'

const API_KEY_MODELS = [
  'gpt-5.6-sol',
  'gpt-5.6-luna',
  'gpt-5.4-mini',
  'gpt-5.4-mini-2026-03-17',
  'gpt-4o-mini-tts',
  'gpt-3.5-turbo',
  'text-embedding-3-small',
]

/** Like OpenAI's list, it includes models that cannot check facts. */
export const API_KEY_MODEL_LIST = {
  object: 'list',
  data: API_KEY_MODELS.map((id): Model => ({ id, object: 'model', created: 0, owned_by: 'stub' })),
}

export const CHATGPT_MODEL_LIST = {
  models: [
    { slug: 'gpt-5.6-sol', visibility: 'list' },
    { slug: 'gpt-5.6-luna', visibility: 'list' },
    { slug: 'stub-hidden-model', visibility: 'hide' },
  ],
}
