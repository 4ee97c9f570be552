import type { Explanation } from '@tellpad/shared/fact-check'
import { createThemeCss } from '@tellpad/shared/theme'

const PAGE_CSS = `
  ${createThemeCss(':root')}
  * { box-sizing: border-box; margin: 0; }
  body {
    display: grid; place-items: center; min-height: 100vh; padding: 20px;
    background: var(--background); color: var(--text); font: 17px/1.45 var(--font-family);
  }
  main {
    width: 100%; max-width: 440px; padding: 32px;
    border: 2px solid var(--border); border-radius: 12px; background: var(--card);
  }
  header {
    display: flex; align-items: center; justify-content: space-between;
    font-size: 13px; font-weight: 700; letter-spacing: 0.14em; text-transform: uppercase;
  }
  h1 { margin: 32px 0 12px; font-size: 30px; font-weight: 800; line-height: 1.1; letter-spacing: -0.02em; }
  p { color: var(--text-muted); }`

/**
 * Returns the page that ends a sign-in. It loads nothing, since its URL holds the authorization
 * code. The text is not escaped, so it must be one of the app's own constants.
 */
export function renderCallbackPage({ title, nextStep }: Explanation): string {
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>${title} · Tellpad</title>
  <style>${PAGE_CSS}</style>
  <main>
    <header>
      Tellpad
      <svg width="86" height="24" aria-hidden="true">
        <rect width="24" height="24" fill="var(--red)" />
        <path d="M30 24 43 0 56 24Z" fill="var(--yellow)" />
        <circle cx="74" cy="12" r="12" fill="var(--blue)" />
      </svg>
    </header>
    <h1>${title}</h1>
    <p>${nextStep}</p>
  </main>
</html>`
}
