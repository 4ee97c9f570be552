import { waitUntil } from '../../../../dev/wait-until'
import { startMacStandIn } from '../../../../dev/mac/mac-stand-in'
import { createButtonHold, createTouch, setUpMac } from './test-support/mac-fixture'

const mac = setUpMac()

test.each([true, false])(
  'a session starts with the accessibility status %p',
  async (accessibility) => {
    mac.standIn.sendMessage({ t: 'status', accessibility })
    const phone = await mac.connectPhone()
    expect(phone.receivedMessages).toEqual([{ t: 'status', accessibility }])
  },
)

test('a verdict reaches every phone', async () => {
  const phones = [await mac.connectPhone(), await mac.connectPhone()]
  const verdict = { t: 'verdict', level: 'false', claimId: 'claim-1' }
  mac.standIn.sendMessage(verdict)
  for (const phone of phones) {
    await phone.deliverMessages()
    expect(phone.receivedMessages).toContainEqual(verdict)
  }
})

test('a phone has fact alerts off until it says otherwise', async () => {
  await mac.connectPhone()
  expect(mac.getPhones()).toEqual([{ sessionId: 1, address: '127.0.0.1', hasFactAlerts: false }])
})

test('a connect, a fact alerts change and a disconnect are each reported', async () => {
  const reports = []
  mac.standIn.phoneServer.onPhonesChange(() =>
    reports.push(mac.getPhones().map((phone) => phone.hasFactAlerts)),
  )
  const phone = await mac.connectPhone()
  await phone.deliverMessages({ t: 'factAlerts', enabled: true })
  phone.socket.end()
  await waitUntil(() => mac.getPhones().length === 0)
  expect(reports).toEqual([[false], [true], []])
})

test('closeConnections releases a held button before it returns', async () => {
  await (await mac.connectPhone()).deliverMessages(...createButtonHold(0))
  mac.standIn.phoneServer.closeConnections()
  expect(mac.getButtonStates()).toEqual(['down', 'up'])
})

test('closing the server leaves no timer', async () => {
  await mac.connectSocket()
  await (await mac.connectPhone()).deliverMessages(...createButtonHold(0))
  await mac.standIn.stopServer()
  expect(jest.getTimerCount()).toBe(0)
})

test('a closed session cannot release a button that another session pressed later', async () => {
  const earlierPhone = await mac.connectPhone()
  const laterPhone = await mac.connectPhone()
  await earlierPhone.deliverMessages(...createButtonHold(0))
  await laterPhone.deliverMessages(...createButtonHold(0))

  earlierPhone.socket.destroy()
  await waitUntil(() => mac.getPhones().length === 1)
  expect(mac.getButtonStates()).toEqual(['down', 'down'])

  await laterPhone.deliverMessages(createTouch(200, 'left', 'ended'))
  expect(mac.getButtonStates()).toEqual(['down', 'down', 'up'])
})

test('listening on a taken port rejects with EADDRINUSE', async () => {
  const { port } = mac.standIn.getPayload()
  await expect(startMacStandIn({ port })).rejects.toMatchObject({ code: 'EADDRINUSE' })
})
