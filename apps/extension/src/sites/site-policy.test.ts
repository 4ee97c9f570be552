import { applySiteCommand } from './site-commands'
import { getSiteStatus, isFrameAllowed } from './site-policy'

const NO_SITES = { isAllSitesOn: false, enabledHostnames: [], disabledHostnames: [] }
const ALL_SITES = applySiteCommand(NO_SITES, { t: 'setAllSites', isOn: true })

const getStatus = (url, choices) => getSiteStatus({ url, isPrivateWindow: false }, choices)
const setSite = (choices, hostname, isOn) =>
  applySiteCommand(choices, { t: 'setSite', hostname, isOn })

test('turning a site on does not turn its subdomains on', () => {
  const choices = setSite(NO_SITES, 'example.com', true)
  expect(getStatus('https://example.com:8443/news', choices).kind).toBe('on')
  expect(getStatus('https://private.example.com/', choices).kind).toBe('off')
})

test('the latest choice for a site applies', () => {
  const choices = setSite(setSite(ALL_SITES, 'example.com', true), 'example.com', false)
  expect(getStatus('https://example.com/', choices).kind).toBe('off')
})

test.each([
  ['http://localhost:3000/', 'local'],
  ['http://192.168.1.1/', 'local'],
  ['http://[::1]/', 'local'],
  ['http://printer.local/', 'local'],
  ['http://wiki/', 'local'],
  ['https://mail.google.com/', 'mail'],
  ['https://app.slack.com/', 'chat'],
  ['https://www.linkedin.com/messaging/', 'chat'],
  ['https://docs.google.com./', 'documents'],
  ['https://secure.chase.com/', 'banking'],
  ['https://www.examplebank.co.uk/', 'banking'],
])('"All sites" skips %s as %s', (url, reason) => {
  expect(getStatus(url, ALL_SITES)).toMatchObject({ kind: 'skipped', reason })
})

test.each(['https://www.dailymail.co.uk/', 'https://purchase.com/', 'https://docs.python.org/'])(
  '"All sites" includes %s, which only resembles a skipped site',
  (url) => {
    expect(getStatus(url, ALL_SITES).kind).toBe('on')
  },
)

test('a skipped site can be turned on singly', () => {
  expect(getStatus('http://localhost/', setSite(ALL_SITES, 'localhost', true)).kind).toBe('on')
})

test('a site that is on is not read in a private window', () => {
  const page = { url: 'https://example.com/', isPrivateWindow: true }
  expect(getSiteStatus(page, setSite(ALL_SITES, 'example.com', true)).kind).toBe('privateWindow')
})

test.each([undefined, 'file:///notes.html', 'about:blank', 'https://chromewebstore.google.com/'])(
  'the page at %s cannot be checked',
  (url) => {
    expect(getStatus(url, ALL_SITES).kind).toBe('unsupportedPage')
  },
)

test.each([
  ['https://example.com/', 'https://example.org/', true],
  ['https://docs.google.com/', 'https://example.org/', false],
  ['https://example.com/', 'https://mail.google.com/', false],
  ['https://example.com/', undefined, false],
])('a frame of %s in a tab of %s is allowed: %s', (url, tabUrl, expected) => {
  expect(isFrameAllowed({ url, tabUrl, isPrivateWindow: false }, ALL_SITES)).toBe(expected)
})
