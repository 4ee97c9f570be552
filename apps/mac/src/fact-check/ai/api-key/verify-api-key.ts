import type { FactCheckCommand } from '../../commands'
import type { AiCredentials } from '../account/credential-file'
import {
  fetchModels,
  isTextModel,
  isUsableOpenAiModel,
  selectDefaultModel,
  SETUP_REQUEST_TIMEOUT_MS,
} from '../account/models'
import { SetupError } from '../account/setup-error'
import type { CheckError } from '../check-error'
import { callProvider } from '../responses/call-provider'
import type { ApiAccess } from '../types'
import { cleanPastedText, parseApiKey, parseBaseUrl } from './form-input'

export type ApiKeyForm = Extract<FactCheckCommand, { type: 'saveApiKey' }>

/** Statuses for an invalid request body. A gateway that fails on a missing field gives 500. */
const VALIDATION_STATUSES = [400, 422, 500]

/**
 * Posts an empty request, which names no model and so cannot be billed. A Responses API that
 * accepts the key answers with a validation error.
 */
async function probeResponsesApi(
  access: ApiAccess,
  isOpenAi: boolean,
  signal: AbortSignal,
): Promise<void> {
  try {
    await callProvider({ access, signal, timeoutMs: SETUP_REQUEST_TIMEOUT_MS }, (client, options) =>
      client.responses.create({}, options),
    )
  } catch (error) {
    const { code, httpStatus } = error as CheckError
    if (code === 'invalidKey') throw new SetupError('keyRejected')
    if (httpStatus !== null && VALIDATION_STATUSES.includes(httpStatus)) return
    if (isOpenAi) throw error
    if (code === 'offline' || code === 'timeout') throw new SetupError('urlUnreachable')
    const isServerError = httpStatus !== null && httpStatus >= 500
    throw code === 'serviceError' && !isServerError ? new SetupError('urlNotResponsesApi') : error
  }
}

/** Verifies the form without a billed request. Rejects with a SetupError or a CheckError. */
export async function verifyApiKey(
  form: ApiKeyForm,
  openAiBaseUrl: string,
  signal: AbortSignal,
): Promise<AiCredentials> {
  const apiKey = parseApiKey(form.apiKey)
  const baseUrl = parseBaseUrl(form.baseUrl, openAiBaseUrl)
  const isOpenAi = baseUrl === null
  const access: ApiAccess = {
    kind: 'apiKey',
    baseUrl: baseUrl ?? openAiBaseUrl,
    bearerToken: apiKey,
  }

  // Some services have no model list, and a restricted OpenAI key is not allowed to read it.
  const allModels = await fetchModels(access, signal).catch(() => null)
  // Another service's list can be public, and does not show that it has a Responses API.
  if (!allModels || !isOpenAi) await probeResponsesApi(access, isOpenAi, signal)

  const typedModel = cleanPastedText(form.model)
  // Other services accept aliases and deployment names that they do not list.
  if (isOpenAi && typedModel && allModels && !allModels.includes(typedModel)) {
    throw new SetupError('modelUnknown')
  }
  const models = allModels?.filter(isOpenAi ? isUsableOpenAiModel : isTextModel) ?? []
  return {
    kind: 'apiKey',
    apiKey,
    baseUrl,
    model: typedModel || selectDefaultModel(models),
    models,
  }
}
