import { SAMPLE_ARTICLE } from './article'

const paragraphsHtml = SAMPLE_ARTICLE.paragraphs
  .map((sentences) => `<p>${sentences.map(({ text }) => text).join(' ')}</p>`)
  .join('')

export const SAMPLE_ARTICLE_HTML = `
  <title>${SAMPLE_ARTICLE.title}</title>
  <style>
    :root { color-scheme: light dark; }
    article { max-width: 34em; margin: 0 auto; padding: 32px 32px 60vh; font: 19px/1.65 Georgia, serif; }
    h1 { margin: 4px 0 20px; font-size: 34px; line-height: 1.15; }
    small { font: 600 12px system-ui; letter-spacing: 0.08em; text-transform: uppercase; opacity: 0.7; }
  </style>
  <article>
    <small>Sample article with sample verdicts</small>
    <h1>${SAMPLE_ARTICLE.title}</h1>
    ${paragraphsHtml}
  </article>`
