import { waitUntil } from '../../../../dev/wait-until'
import { createButtonHold, createTap, createTouch, setUpMac } from './test-support/mac-fixture'

const mac = setUpMac()

const getHaptics = (phone) => phone.receivedMessages.filter(({ t }) => t === 'haptic')

test('a tap clicks', async () => {
  await (await mac.connectPhone()).deliverMessages(...createTap(0))
  expect(mac.getButtonStates()).toEqual(['down', 'up'])
})

test('a click vibrates only the phone that made it', async () => {
  const [tappingPhone, otherPhone] = [await mac.connectPhone(), await mac.connectPhone()]
  await tappingPhone.deliverMessages(...createTap(0))
  await otherPhone.deliverMessages()
  expect(getHaptics(tappingPhone)).toEqual([{ t: 'haptic', kind: 'click' }])
  expect(getHaptics(otherPhone)).toEqual([])
})

describe('a held button is released', () => {
  let phone

  beforeEach(async () => {
    phone = await mac.connectPhone()
    await phone.deliverMessages(...createButtonHold(0))
  })

  test('by touchCancel', async () => {
    await phone.deliverMessages({ t: 'touchCancel' })
    expect(mac.getButtonStates()).toEqual(['down', 'up'])
  })

  test.each(['end', 'resetAndDestroy'])('when the phone calls %s on its socket', async (method) => {
    phone.socket[method]()
    await waitUntil(() => mac.getPhones().length === 0)
    expect(mac.getButtonStates()).toEqual(['down', 'up'])
  })

  test('after 3 s of silence', () => {
    jest.advanceTimersByTime(2_999)
    expect(mac.getButtonStates()).toEqual(['down'])
    jest.advanceTimersByTime(1)
    expect(mac.getButtonStates()).toEqual(['down', 'up'])
  })

  test('by a lift that a stall delayed', async () => {
    jest.advanceTimersByTime(2_000)
    await phone.deliverMessages(createTouch(200, 'left', 'ended'))
    expect(mac.getButtonStates()).toEqual(['down', 'up'])
  })
})

test('a second silence in one session also releases the button', async () => {
  const phone = await mac.connectPhone()
  jest.advanceTimersByTime(4_000)
  await phone.deliverMessages(...createButtonHold(4_000))
  jest.advanceTimersByTime(3_000)
  expect(mac.getButtonStates()).toEqual(['down', 'up'])
})

test.each([
  [400, ['down', 'up']],
  [700, []],
])('a tap that arrives %i ms late gives the button states %j', async (delayMs, expectedStates) => {
  const phone = await mac.connectPhone()
  await phone.deliverMessages(createTouch(0, 'pad', 'began'), { t: 'touchCancel' })
  jest.advanceTimersByTime(1_000 + delayMs)
  await phone.deliverMessages(...createTap(1_000))
  expect(mac.getButtonStates()).toEqual(expectedStates)
})
