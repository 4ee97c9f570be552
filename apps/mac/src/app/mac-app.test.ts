import { connectRawPhone } from '../../../../dev/fakes/raw-phone'
import { waitUntil } from '../../../../dev/wait-until'
import { createButtonHold, createTap } from '../link/test-support/mac-fixture'
import { setUpApp } from './test-support/app-fixture'

const mac = setUpApp()

async function disconnectPhone(phone) {
  const expectedCount = mac.app.phoneServer.getPhones().length - 1
  phone.socket.destroy()
  await waitUntil(() => mac.app.phoneServer.getPhones().length === expectedCount)
}

beforeEach(() => mac.launchApp())

describe('Accessibility', () => {
  async function getReceivedGrants(phone) {
    await phone.deliverMessages()
    return phone.receivedMessages
      .filter(({ t }) => t === 'status')
      .map(({ accessibility }) => accessibility)
  }

  function setGrant(isGranted) {
    mac.platform.hasAccessibility = isGranted
    jest.advanceTimersByTime(1_000)
  }

  test('a new session is told that the grant is missing', async () => {
    setGrant(false)

    expect(await getReceivedGrants(await mac.pairPhone())).toEqual([false])
  })

  test('every phone gets one status message for each change', async () => {
    const phones = [await mac.pairPhone(), await mac.pairPhone()]

    for (const isGranted of [true, false, false, true]) setGrant(isGranted)

    for (const phone of phones) expect(await getReceivedGrants(phone)).toEqual([true, false, true])
  })
})

describe('window notifications', () => {
  function recordStates() {
    const states = []
    mac.app.windowApi.onStateChange((state) => states.push(state))
    return states
  }

  test('a change is sent once, however often it is polled', () => {
    const states = recordStates()

    mac.platform.hasAccessibility = false
    jest.advanceTimersByTime(10_000)

    expect(states).toMatchObject([{ isAccessibilityGranted: false }])
  })

  test('touches send none', async () => {
    const phone = await mac.pairPhone()
    const states = recordStates()

    await phone.deliverMessages(...createTap(0))

    expect(states).toEqual([])
  })

  test('a phone that connects is listed at once', async () => {
    const states = recordStates()

    await mac.pairPhone()

    expect(states.at(-1).phones).toMatchObject([{ address: '127.0.0.1' }])
  })
})

describe('a held button', () => {
  let phone, onAction

  const getButtonStates = () => onAction.mock.calls.map(([action]) => action.isDown)

  beforeEach(async () => {
    phone = await mac.pairPhone()
    onAction = mac.recordEvents('action')
    await phone.deliverMessages(...createButtonHold(0))
  })

  test('it is released when the Mac sleeps', () => {
    mac.app.handleSleep()

    expect(getButtonStates()).toEqual([true, false])
  })

  test('it is released before stop returns', () => {
    mac.app.stop()

    expect(getButtonStates()).toEqual([true, false])
  })

  test('it is released when the phone disconnects', async () => {
    await disconnectPhone(phone)

    expect(getButtonStates()).toEqual([true, false])
  })
})

test('a phone reconnects after sleep without a new scan', async () => {
  const payload = await mac.scanCode()
  await connectRawPhone(payload)
  mac.app.handleSleep()
  mac.app.handleWake()

  await connectRawPhone(payload)

  expect((await mac.getState()).phones).toHaveLength(1)
})

test('App Nap is prevented until the last phone disconnects', async () => {
  const phones = [await mac.pairPhone(), await mac.pairPhone()]

  await disconnectPhone(phones[0])
  expect(mac.platform.isAppNapPrevented).toBe(true)

  await disconnectPhone(phones[1])
  expect(mac.platform.isAppNapPrevented).toBe(false)
})

test('a login item changed in System Settings is read when the window gets the focus', async () => {
  mac.platform.launchAtLogin = true

  mac.app.handleWindowFocused()

  expect((await mac.getState()).launchAtLogin).toBe(true)
})

test('no timer remains after stop', async () => {
  await mac.pairPhone()

  await mac.app.stop()

  expect(jest.getTimerCount()).toBe(0)
})
