import { sourceSchema, type Source } from '@tellpad/shared/fact-check'
import type {
  ResponseFunctionWebSearch,
  ResponseOutputItem,
  ResponseOutputMessage,
} from 'openai/resources/responses/responses'

const MAX_SOURCE_COUNT = 3
const TRACKING_PARAMETER = /^(utm_.+|fbclid|gclid|msclkid|srsltid|mc_cid|mc_eid)$/i

/** The pages that the search returned, by URL key. Only a cited page has a title. */
export type RetrievedPages = Map<string, Source>

/** Equal for URLs that differ only in scheme, `www.`, a trailing slash, fragment or tracking. */
function getUrlKey(url: string): string {
  const { host, pathname, searchParams } = new URL(url)
  const parameters = [...searchParams].filter(([name]) => !TRACKING_PARAMETER.test(name)).sort()
  return JSON.stringify([host.replace(/^www\./, ''), pathname.replace(/\/$/, ''), parameters])
}

function hasWebUrl({ url }: Source): boolean {
  return sourceSchema.shape.url.safeParse(url).success
}

function getSearchedPages({ status, action }: ResponseFunctionWebSearch): Source[] {
  // Some compatible services omit `action`.
  if (status !== 'completed' || !action) return []
  const pages = action.type === 'search' ? (action.sources ?? []) : [action]
  return pages.map(({ url }) => ({ title: '', url: url ?? '' }))
}

function getCitedPages({ content }: ResponseOutputMessage): Source[] {
  return content
    .flatMap((part) => (part.type === 'output_text' ? (part.annotations ?? []) : []))
    .filter((annotation) => annotation.type === 'url_citation')
}

export function collectRetrievedPages(items: ResponseOutputItem[]): RetrievedPages {
  const pages = [
    ...items.filter((item) => item.type === 'web_search_call').flatMap(getSearchedPages),
    ...items.filter((item) => item.type === 'message').flatMap(getCitedPages),
  ]
  return new Map(pages.filter(hasWebUrl).map((page) => [getUrlKey(page.url), page]))
}

/** Keeps the sources that the search returned, with the search's own URL: a model can invent one. */
export function selectSources(claimedSources: Source[], retrievedPages: RetrievedPages): Source[] {
  const sourcesByUrl = new Map<string, Source>()
  for (const claimedSource of claimedSources.filter(hasWebUrl)) {
    const page = retrievedPages.get(getUrlKey(claimedSource.url))
    if (!page) continue
    const title = page.title || claimedSource.title.trim() || new URL(page.url).hostname
    sourcesByUrl.set(page.url, { title, url: page.url })
  }
  return [...sourcesByUrl.values()].slice(0, MAX_SOURCE_COUNT)
}
