import { isLoopbackUrl } from '../../loopback'
import { SetupError } from '../account/setup-error'

/** Straight and curly quotes, backticks, and invisible characters such as a zero-width space. */
const PASTE_ARTIFACTS = /["'`“”‘’\p{Cf}]/gu
const VARIABLE_ASSIGNMENT = /^(export\s+)?\w*API_?KEY\s*[=:]\s*/i
const AUTHORIZATION_PREFIX = /^(Authorization:\s*)?Bearer\s+/i
/** Printable ASCII, of a length that fits in an HTTP header. */
const VALID_API_KEY = /^[!-~]{1,4096}$/

export function cleanPastedText(input: string): string {
  return input.replace(PASTE_ARTIFACTS, '').trim()
}

/** Extracts the key from a pasted key, shell line or HTTP header. Throws a SetupError. */
export function parseApiKey(input: string): string {
  const apiKey = cleanPastedText(input)
    .replace(VARIABLE_ASSIGNMENT, '')
    .replace(AUTHORIZATION_PREFIX, '')
    .replace(/\s|[,;]$/g, '')
  if (!apiKey) throw new SetupError('keyMissing')
  if (!VALID_API_KEY.test(apiKey)) throw new SetupError('keyMalformed')
  return apiKey
}

function parseUrl(text: string): URL {
  if (!URL.canParse(text)) throw new SetupError('urlMalformed')
  return new URL(text)
}

/** A service on this Mac rarely has a certificate, so its default scheme is http. */
function addDefaultScheme(text: string): string {
  if (text.includes('://')) return text
  return `${isLoopbackUrl(parseUrl(`http://${text}`)) ? 'http' : 'https'}://${text}`
}

/** Returns null for OpenAI, which is an empty `input` or `openAiBaseUrl`. Throws a SetupError. */
export function parseBaseUrl(input: string, openAiBaseUrl: string): string | null {
  const text = cleanPastedText(input)
  if (!text) return null
  const url = parseUrl(addDefaultScheme(text))
  if (!/^https?:$/.test(url.protocol) || url.username || url.password || url.search) {
    throw new SetupError('urlMalformed')
  }
  if (url.protocol === 'http:' && !isLoopbackUrl(url)) throw new SetupError('urlInsecure')

  const baseUrl = url.origin + url.pathname.replace(/(\/responses|\/chat\/completions)?\/*$/, '')
  return [openAiBaseUrl, new URL(openAiBaseUrl).origin].includes(baseUrl) ? null : baseUrl
}
