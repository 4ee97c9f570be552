import { MAX_TITLE_LENGTH } from '@tellpad/shared/fact-check'

/** Shortens `title`, and removes each word of it that is a URL or holds the host of `pageUrl`. */
export function sanitizeTitle(title: string, pageUrl: string): string {
  const domain = new URL(pageUrl).hostname.replace(/^www\./, '')
  return title
    .split(/\s+/)
    .filter((word) => !word.includes('://') && !word.toLowerCase().includes(domain))
    .join(' ')
    .slice(0, MAX_TITLE_LENGTH)
    .replace(/\p{Surrogate}/gu, '')
}
