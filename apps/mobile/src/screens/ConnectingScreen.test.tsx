import { encodeBase64, formatPairingCode } from '@tellpad/shared/protocol'
import { act, screen } from '@testing-library/react-native'
import { createSamplePayload } from '../../../../dev/fakes/paired-mac'
import { AppDriver } from '../test-support/app-driver'

jest.useFakeTimers()

let app
beforeEach(() => {
  app = new AppDriver()
})

describe('with a paired Mac', () => {
  beforeEach(() => app.launchApp({ name: 'Studio' }))

  test('it names the Mac that it is finding', () => {
    expect(screen.getByText('Studio')).toBeVisible()
    expect(screen.getByText('Finding your Mac')).toBeVisible()
  })

  test('launch starts at finding, without passing through "Not connected"', () => {
    expect(app.announcements).toEqual(['Finding your Mac'])
  })

  test('a failure behind Settings is not announced', async () => {
    await app.pressButton('Settings')
    await app.setLinkState('failed', 'notFound')
    expect(app.announcements).not.toContain('Can’t find your Mac')
  })

  test('it shows the handshake', async () => {
    await app.setLinkState('handshaking')
    expect(screen.getByText('Securing the link')).toBeVisible()
  })

  test('Cancel closes the link', async () => {
    await app.pressButton('Cancel')
    expect(app.services.macLink.state).toBe('idle')
    expect(screen.getByText('Not connected')).toBeVisible()
  })

  test('Connect starts again after Cancel', async () => {
    await app.pressButton('Cancel')
    await app.pressButton('Connect')
    expect(app.services.macLink.state).toBe('discovering')
  })

  test.each([
    ['wifi', 'You’re not on Wi-Fi', 'Turn on Wi-Fi on this phone'],
    ['notFound', 'Can’t find your Mac', 'Wake the Mac and open Tellpad'],
    ['authRejected', 'The code has changed', 'Re-scan the code it shows'],
    ['localNetworkDenied', 'Local Network is off', 'Turn on Local Network'],
    ['versionMismatch', 'Time for an update', 'Update Tellpad on your Mac'],
  ])('%s shows its reason and steps, with Retry and Re-scan', async (reason, title, step) => {
    await app.setLinkState('failed', reason)
    expect(screen.getByText(title)).toBeVisible()
    expect(screen.getByText(step)).toBeVisible()
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled()
    expect(screen.getByRole('button', { name: 'Re-scan' })).toBeEnabled()
  })

  test('Retry connects again', async () => {
    await app.setLinkState('failed', 'notFound')
    await app.pressButton('Retry')
    expect(app.services.macLink.targets).toHaveLength(2)
  })

  test.each(['wifi', 'notFound', 'authRejected', 'localNetworkDenied', 'versionMismatch'])(
    'Re-scan after %s connects with the new secret',
    async (reason) => {
      const secret = encodeBase64(new Uint8Array(32).fill(9))
      await app.setLinkState('failed', reason)
      await app.pressButton('Re-scan')
      await app.scanText(formatPairingCode(createSamplePayload({ secret })))
      expect(encodeBase64(app.services.macLink.targets.at(-1).secret)).toBe(secret)
    },
  )

  test('a denied local network links to the system settings', async () => {
    await app.setLinkState('failed', 'localNetworkDenied')
    await app.pressButton('Open Settings')
    expect(app.services.openSystemSettings).toHaveBeenCalledTimes(1)
  })

  test.each(['Paired Macs', 'Settings'])('%s is reachable while the Mac is away', async (name) => {
    await app.setLinkState('failed', 'notFound')
    await app.pressButton(name)
    expect(screen.getByRole('heading', { name })).toBeVisible()
  })

  test('a connection that completes behind Settings leaves Settings open', async () => {
    await app.pressButton('Settings')
    await app.acceptConnection()
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible()
  })

  test('a record without its secret offers Re-scan', async () => {
    app.services.secretStorage.secrets.clear()
    await app.relaunchApp()
    expect(screen.getByText('The key is missing')).toBeVisible()
    expect(screen.getByRole('button', { name: 'Re-scan' })).toBeEnabled()
  })
})

test('Cancel while the secret is being read prevents the connection', async () => {
  let resolveSecret
  app.services.secretStorage.readSecret = () => new Promise((resolve) => (resolveSecret = resolve))
  await app.launchApp({})
  await app.pressButton('Cancel')
  await act(async () => resolveSecret(createSamplePayload().secret))
  expect(app.services.macLink.targets).toEqual([])
})
