import OpenAI from 'openai'
import { CheckError } from '../check-error'
import type { ApiAccess } from '../types'
import { convertProviderError } from './provider-errors'

function createClient({ baseUrl, bearerToken }: ApiAccess): OpenAI {
  const headers = {
    Accept: 'application/json',
    Authorization: `Bearer ${bearerToken}`,
    'Content-Type': 'application/json',
    'User-Agent': 'Tellpad',
  }
  return new OpenAI({
    // Each of these would otherwise default to an OPENAI_* environment variable.
    baseURL: baseUrl,
    apiKey: bearerToken,
    adminAPIKey: null,
    organization: null,
    project: null,
    webhookSecret: null,
    logLevel: 'off',
    // A retry could be billed without being counted.
    maxRetries: 0,
    // No option disables OPENAI_CUSTOM_HEADERS, so the SDK's headers are replaced. A followed
    // redirect would send the page text to an address that the user did not choose.
    fetch: (url, init) => fetch(url, { ...init, headers, redirect: 'manual' }),
  })
}

/**
 * Runs `sendRequest` with an SDK client, and rejects only with a CheckError. `timeoutMs` covers
 * all of `sendRequest`, whereas the SDK's own timeout ends when the response headers arrive.
 */
export async function callProvider<Result>(
  { access, signal, timeoutMs }: { access: ApiAccess; signal: AbortSignal; timeoutMs: number },
  sendRequest: (client: OpenAI, requestOptions: { signal: AbortSignal }) => Promise<Result>,
): Promise<Result> {
  const timeout = new AbortController()
  const timer = setTimeout(() => timeout.abort(), timeoutMs)
  try {
    const requestOptions = { signal: AbortSignal.any([signal, timeout.signal]) }
    return await sendRequest(createClient(access), requestOptions)
  } catch (error) {
    if (timeout.signal.aborted) throw new CheckError('timeout')
    throw convertProviderError(error, access.kind)
  } finally {
    clearTimeout(timer)
  }
}
