import { openSettingsStore } from './settings-store'
import { createSiteAccess } from './site-access'
import { createStorage } from './test-support/fake-storage'

const PATTERN = '*://example.com/*'
const ENABLE_SITE = { t: 'setSite', hostname: 'example.com', isOn: true }

let grantedPatterns
let siteAccess

beforeEach(async () => {
  grantedPatterns = new Set()
  const api = {
    permissions: {
      contains: async ({ origins }) => origins.every((pattern) => grantedPatterns.has(pattern)),
      getAll: async () => ({ origins: [...grantedPatterns] }),
      remove: async ({ origins }) => origins.forEach((pattern) => grantedPatterns.delete(pattern)),
    },
    scripting: { registerContentScripts: jest.fn(), unregisterContentScripts: jest.fn() },
    tabs: { query: async () => [] },
  }
  siteAccess = await createSiteAccess(api, await openSettingsStore(createStorage()))
})

test('a site stays off while the browser has not granted its permission', async () => {
  await siteAccess.handleCommand(ENABLE_SITE)
  expect(siteAccess.getChoices().enabledHostnames).toEqual([])
})

test('a site turns on when its permission arrives after the command', async () => {
  await siteAccess.handleCommand(ENABLE_SITE)
  grantedPatterns.add(PATTERN)
  await siteAccess.syncPermissions()
  expect(siteAccess.getChoices().enabledHostnames).toEqual(['example.com'])
})

test('a permission alone turns no site on', async () => {
  grantedPatterns.add(PATTERN)
  await siteAccess.syncPermissions()
  expect(siteAccess.getChoices().enabledHostnames).toEqual([])
})

describe('a site that is on', () => {
  beforeEach(() => {
    grantedPatterns.add(PATTERN)
    return siteAccess.handleCommand(ENABLE_SITE)
  })

  test('turns off when its permission is revoked', async () => {
    grantedPatterns.clear()
    await siteAccess.syncPermissions()
    expect(siteAccess.getChoices().enabledHostnames).toEqual([])
  })

  test('loses its permission when it is turned off', async () => {
    await siteAccess.handleCommand({ ...ENABLE_SITE, isOn: false })
    expect([...grantedPatterns]).toEqual([])
  })
})
