import type { Explanation, Source, Verdict } from '@tellpad/shared/fact-check'
import { verdictShapes } from '@tellpad/shared/theme'
import { ArrowUpRight, CircleAlert, createElement as createSvg, X, type IconNode } from 'lucide'
import type { AlertVerdict } from '../page-sentence'
import { createElement } from './create-element'

const VERDICT_TEXTS = {
  false: { label: 'Likely false', summary: 'The sources below disagree with this.' },
  uncertain: { label: 'Hard to verify', summary: 'The search found nothing that settles this.' },
}

function createIcon(icon: IconNode): SVGElement {
  return createSvg(icon, { class: 'icon', 'aria-hidden': 'true' })
}

function createShape(level: Verdict['level']): SVGElement {
  const { path, color } = verdictShapes[level]
  const shape: IconNode = [['path', { d: path, fill: `var(--${color})`, stroke: 'none' }]]
  return createSvg(shape, { class: 'shape', 'aria-hidden': 'true' })
}

/** For text from the page or the AI, which can be in any script. */
function createText(className: string, text: string): HTMLElement {
  return createElement('p', { class: className, dir: 'auto' }, text)
}

function createSourceLink({ title, url }: Source, index: number): HTMLElement {
  const domain = new URL(url).hostname.replace(/^www\./, '')
  return createElement(
    'a',
    { class: 'source', href: url, target: '_blank', rel: 'noopener noreferrer' },
    createElement('span', { class: 'source-number', 'aria-hidden': 'true' }, String(index + 1)),
    createElement(
      'div',
      { class: 'source-text' },
      createText('source-title', title.trim() || domain),
      createText('source-domain', domain),
    ),
    createIcon(ArrowUpRight),
  )
}

interface CardParts {
  kind: AlertVerdict['level'] | 'error'
  label: string
  content: HTMLElement[]
  note: string
}

function createCard({ kind, label, content, note }: CardParts, onClose: () => void): HTMLElement {
  const symbol = kind === 'error' ? createIcon(CircleAlert) : createShape(kind)
  const closeButton = createElement('button', { 'aria-label': 'Close' }, createIcon(X))
  closeButton.addEventListener('click', onClose)
  return createElement(
    'div',
    { class: `card ${kind}`, role: 'dialog', 'aria-label': `Tellpad: ${label}` },
    createElement('header', {}, symbol, createElement('h2', { lang: 'en' }, label), closeButton),
    createElement('div', { class: 'content' }, ...content),
    createElement('footer', { lang: 'en' }, note),
  )
}

export function createVerdictCard(
  sentence: string,
  { level, correction, sources }: AlertVerdict,
  onClose: () => void,
): HTMLElement {
  const { label, summary } = VERDICT_TEXTS[level]
  const content = [
    createText('quote', `“${sentence}”`),
    createText('summary', correction?.trim() || summary),
    ...sources.map(createSourceLink),
  ]
  const advice = sources.length > 0 ? 'Check the sources.' : 'Look it up to be sure.'
  const note = `AI verdicts can be wrong. ${advice}`
  return createCard({ kind: level, label, content, note }, onClose)
}

export function createErrorCard(
  { title, nextStep }: Explanation,
  onClose: () => void,
): HTMLElement {
  const content = [createText('summary', title), createText('next-step', nextStep)]
  const note = 'Tellpad has no verdict on this sentence.'
  return createCard({ kind: 'error', label: 'Not checked', content, note }, onClose)
}

function createIndicator(symbols: SVGElement[], text: string): HTMLElement {
  const attributes = { class: 'indicator', role: 'status', 'aria-label': `Tellpad: ${text}` }
  return createElement('div', attributes, ...symbols, createElement('p', { lang: 'en' }, text))
}

export function createCheckingIndicator(): HTMLElement {
  const shapes = [createShape('false'), createShape('uncertain'), createShape('true')]
  return createIndicator(shapes, 'Checking…')
}

export function createErrorIndicator({ title }: Explanation): HTMLElement {
  return createIndicator([createIcon(CircleAlert)], title)
}
