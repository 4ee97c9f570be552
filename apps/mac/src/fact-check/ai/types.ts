import type { Verdict } from '@tellpad/shared/fact-check'
import type { FactCheckOptions } from '../types'

export type Endpoints = FactCheckOptions['endpoints']

/** The address of a Responses API and the credential for it. */
export interface ApiAccess {
  kind: 'apiKey' | 'chatGpt'
  baseUrl: string
  bearerToken: string
}

export interface ModelAccess extends ApiAccess {
  model: string
}

/** Everything that a request holds of a web page. */
export interface PageText {
  title: string
  sentences: string[]
}

/** One entry per sentence. A sentence that states no checkable fact has null. */
export type SentenceVerdicts = (Verdict | null)[]
