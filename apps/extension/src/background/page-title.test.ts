import { MAX_TITLE_LENGTH } from '@tellpad/shared/fact-check'
import { sanitizeTitle } from './page-title'

const PAGE_URL = 'https://www.example.com/notes?id=7'

test('keeps an ordinary title', () => {
  expect(sanitizeTitle('만리장성: 3/4 of a myth', PAGE_URL)).toBe('만리장성: 3/4 of a myth')
})

test.each([PAGE_URL, 'example.com/notes?id=7', 'WWW.EXAMPLE.COM'])(
  'removes the address %s',
  (title) => {
    expect(sanitizeTitle(title, PAGE_URL)).toBe('')
  },
)

test('shortens a long title without splitting an emoji', () => {
  const prefix = 'a'.repeat(MAX_TITLE_LENGTH - 1)
  expect(sanitizeTitle(`${prefix}🌕`, PAGE_URL)).toBe(prefix)
})
