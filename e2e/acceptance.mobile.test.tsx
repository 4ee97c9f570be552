import * as nodeCrypto from 'node:crypto'
import { createCryptoProvider, formatPairingCode } from '@tellpad/shared/protocol'
import { act, screen } from '@testing-library/react-native'
import {
  CLICK_PATTERNS,
  GESTURE_PATTERN,
  VERDICT_PATTERNS,
} from '../apps/mobile/src/services/haptics/patterns'
import { createMacLink } from '../apps/mobile/src/services/link/mac-link'
import { AppDriver } from '../apps/mobile/src/test-support/app-driver'
import { createFakeLinkPlatform } from '../dev/fakes/link-platform'
import { openNodeSocket } from '../dev/fakes/node-socket'
import { startMacStandIn } from '../dev/mac/mac-stand-in'
import { waitUntil } from '../dev/wait-until'

// The sockets are real. The phone and the Mac share Jest's clock, so load changes no result.
jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] })

let app, platform, mac, linkState, receivedMessages
beforeEach(async () => {
  mac = await startMacStandIn({ name: 'Studio' })
  platform = createFakeLinkPlatform({
    crypto: createCryptoProvider(nodeCrypto),
    openSocket: openNodeSocket,
  })
  const macLink = createMacLink(platform)
  linkState = 'idle'
  receivedMessages = []
  macLink.onState(({ state }) => (linkState = state))
  macLink.onMessage((message) => receivedMessages.push(message))
  app = new AppDriver({ macLink })
})

afterEach(() => mac.stopServer())

/** Runs `trigger` and waits inside one `act`, which then covers the updates that sockets cause. */
function runUntil(trigger, condition) {
  return act(async () => {
    await trigger()
    await waitUntil(condition)
  })
}

function runUntilState(trigger, expectedState) {
  return runUntil(trigger, () => linkState === expectedState)
}

function runUntilMessage(trigger, type) {
  receivedMessages = []
  return runUntil(trigger, () => receivedMessages.some((message) => message.t === type))
}

function deliverVerdict(level) {
  return runUntilMessage(
    () => mac.sendMessage({ t: 'verdict', level, claimId: 'claim' }),
    'verdict',
  )
}

async function openScan() {
  await app.launchApp()
  await app.pressButton('Pair with Mac')
}

async function pairWithMac() {
  await openScan()
  await runUntilState(() => app.scanText(formatPairingCode(mac.getPayload())), 'connected')
  await app.pressButton('Got it')
}

test('first scan: allowing the camera shows a live viewfinder', async () => {
  app.services.camera.setPermission('prompting')
  await openScan()
  await act(async () => app.services.camera.setPermission('granted'))
  expect(screen.getByTestId('camera-view')).toBeVisible()
  expect(app.services.camera.isRunning()).toBe(true)
})

test('valid pairing: the Trackpad opens with a green dot and the Mac is listed', async () => {
  await pairWithMac()
  expect(screen.getByLabelText('Connected')).toBeVisible()
  await app.chooseMenuItem('Paired Macs')
  expect(screen.getByRole('button', { name: 'Studio' })).toBeVisible()
})

test('bad QR code: an inline error appears and nothing is stored', async () => {
  await openScan()
  await app.scanText('https://example.org/menu')
  expect(screen.getByRole('alert')).toHaveTextContent(/That isn’t a Tellpad code/)
  expect(app.services.keyValueStorage.listKeys()).toEqual([])
  expect(app.services.secretStorage.secrets.size).toBe(0)
})

test('denied camera: a message and Open Settings appear', async () => {
  app.services.camera.setPermission('denied')
  await openScan()
  expect(screen.getByText('Camera access is off')).toBeVisible()
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible()
})

test('click strength: with it off, a tap clicks and the phone does not vibrate', async () => {
  const actions = []
  mac.onAction((action) => actions.push(action))
  await pairWithMac()
  await app.chooseMenuItem('Settings')
  await app.pressControl('radio', 'Off')
  await app.pressButton('Back')

  await runUntilMessage(() => app.tapPad(), 'haptic')
  expect(actions).toMatchObject([
    { type: 'button', button: 'left', isDown: true },
    { type: 'button', button: 'left', isDown: false },
  ])
  expect(app.playedPatterns).toEqual([])
})

test('false verdict: a strong double pulse plays and the screen stays black', async () => {
  await pairWithMac()
  await deliverVerdict('false')
  expect(app.playedPatterns).toMatchObject([
    [
      { startMs: 0, intensity: 1 },
      { startMs: 120, intensity: 1 },
    ],
  ])
  expect(screen.getByLabelText('Trackpad')).toHaveStyle({ backgroundColor: '#000000' })
  expect(screen.queryAllByText(/./)).toHaveLength(0)
})

test('correct verdict: it is silent by default, and a soft tick once turned on', async () => {
  await pairWithMac()
  await deliverVerdict('true')
  expect(app.playedPatterns).toEqual([])

  await app.chooseMenuItem('Settings')
  await app.pressControl('switch', 'Correct content')
  await deliverVerdict('true')
  expect(app.playedPatterns).toEqual([VERDICT_PATTERNS.true])
})

test('duplicate verdict: the same claim twice in 3 s vibrates once', async () => {
  await pairWithMac()
  await deliverVerdict('false')
  await app.advanceTime(3_000)
  await deliverVerdict('false')
  expect(app.playedPatterns).toHaveLength(1)
})

test('drop and reconnect: the dot turns amber, then green without a re-scan', async () => {
  await pairWithMac()
  await runUntilState(() => mac.stopServer(), 'reconnecting')
  await app.advanceTime(10_000)
  expect(screen.getByLabelText('Reconnecting')).toBeVisible()

  await runUntil(
    () => mac.startServer(),
    async () => {
      await jest.advanceTimersByTimeAsync(100)
      return linkState === 'connected'
    },
  )
  expect(screen.getByLabelText('Connected')).toBeVisible()
})

test('wrong secret: connecting fails with a re-scan prompt', async () => {
  await pairWithMac()
  await app.chooseMenuItem('Disconnect')
  mac.rotateSecret()
  await runUntilState(() => app.pressButton('Connect'), 'failed')
  expect(screen.getByText('The code has changed')).toBeVisible()
  expect(screen.getByRole('button', { name: 'Re-scan' })).toBeVisible()
})

test('preview without a Mac: each vibration plays in airplane mode', async () => {
  platform.networkType.setValue('none')
  await app.launchApp()
  await app.pressButton('Try haptics')
  for (const name of ['Click', 'Gesture', 'False', 'Hard to verify', 'Correct']) {
    await app.pressButton(name)
  }
  expect(app.playedPatterns).toEqual([
    CLICK_PATTERNS.medium,
    GESTURE_PATTERN,
    VERDICT_PATTERNS.false,
    VERDICT_PATTERNS.uncertain,
    VERDICT_PATTERNS.true,
  ])
})

test('delete a Mac: the list is empty and the secret is removed', async () => {
  await pairWithMac()
  await app.chooseMenuItem('Paired Macs')
  await app.pressSwipeDelete('Studio')
  await app.pressButton('Delete')
  expect(screen.getByText('No Mac paired')).toBeVisible()
  expect(app.services.secretStorage.secrets.size).toBe(0)
})
