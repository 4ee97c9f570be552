import type { Verdict } from '@tellpad/shared/fact-check'
import { parseJson } from '@tellpad/shared/protocol'
import type { ResponseOutputItem } from 'openai/resources/responses/responses'
import { CheckError } from '../check-error'
import type { SentenceVerdicts } from '../types'
import { answerSchema, type SentenceAnswer } from './prompt'
import { collectRetrievedPages, selectSources, type RetrievedPages } from './sources'

const MAX_CORRECTION_LENGTH = 500
const MAX_SOURCE_TITLE_LENGTH = 150
/** The search tool appends `([host](url))` to prose, and the card renders no Markdown. */
const INLINE_CITATION = / ?\(\[[^\]]{1,100}\]\(http.{1,1000}?\){2,}/g

/** `maxLength` counts code points, so that no surrogate pair is split. */
function truncateText(text: string, maxLength: number): string {
  const codePoints = [...text]
  return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength - 1).join('')}…` : text
}

/** Returns the model's answers in sentence order. Throws unless each sentence has exactly one. */
function parseAnswers(items: ResponseOutputItem[], sentenceCount: number): SentenceAnswer[] {
  const messages = items.filter((item) => item.type === 'message')
  const parts = messages.findLast(({ phase }) => phase !== 'commentary')?.content ?? []
  if (parts.some(({ type }) => type === 'refusal')) throw new CheckError('refused')

  const text = parts.map((part) => (part.type === 'output_text' ? part.text : '')).join('')
  const answers = parseJson(text, answerSchema)?.sentences.sort((a, b) => a.index - b.index)
  if (
    answers?.length !== sentenceCount ||
    answers.some((answer, index) => answer.index !== index)
  ) {
    throw new CheckError('invalidResponse')
  }
  return answers
}

/** A response needs no search only if it attempted none and found no claim. */
function isSearchMissing(items: ResponseOutputItem[], answers: SentenceAnswer[]): boolean {
  const searches = items.filter((item) => item.type === 'web_search_call')
  if (searches.length > 0) return searches.every(({ status }) => status !== 'completed')
  return answers.some(({ verdict }) => verdict !== 'noClaim')
}

function createVerdict(answer: SentenceAnswer, retrievedPages: RetrievedPages): Verdict | null {
  if (answer.verdict === 'noClaim') return null
  const sources = selectSources(answer.sources, retrievedPages)
  if (sources.length === 0) return { level: 'uncertain', correction: null, sources }

  const correction = answer.correction?.replace(INLINE_CITATION, '').trim()
  const isCorrectionShown = correction && answer.verdict !== 'true'
  return {
    level: answer.verdict,
    correction: isCorrectionShown ? truncateText(correction, MAX_CORRECTION_LENGTH) : null,
    sources: sources.map(({ title, url }) => ({
      title: truncateText(title, MAX_SOURCE_TITLE_LENGTH),
      url,
    })),
  }
}

/** Converts the output of a completed response. Throws a CheckError if it holds no valid result. */
export function extractVerdicts(
  items: ResponseOutputItem[],
  sentenceCount: number,
): SentenceVerdicts {
  const answers = parseAnswers(items, sentenceCount)
  const retrievedPages = collectRetrievedPages(items)
  if (retrievedPages.size === 0 && isSearchMissing(items, answers)) {
    throw new CheckError('searchUnavailable')
  }
  return answers.map((answer) => createVerdict(answer, retrievedPages))
}
