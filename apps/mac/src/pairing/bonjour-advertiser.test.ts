import { setUpApp } from '../app/test-support/app-fixture'

const mac = setUpApp()

test('the advertised service matches the pairing code', async () => {
  await mac.launchApp()

  const { svc, id, port } = await mac.scanCode()

  expect(mac.platform.bonjour.services).toEqual([{ serviceName: svc, macId: id, port }])
})

test('an unchanged service is not registered again', async () => {
  await mac.launchApp()
  const registerService = jest.spyOn(mac.platform.bonjour, 'registerService')

  jest.advanceTimersByTime(60_000)

  expect(registerService).not.toHaveBeenCalled()
})

test('renaming the Mac replaces the service', async () => {
  await mac.launchApp()

  mac.platform.computerName = 'Kitchen Mac'
  jest.advanceTimersByTime(1_000)

  expect(mac.platform.bonjour.services).toMatchObject([{ serviceName: 'Kitchen Mac' }])
})

test('waking announces the service again', async () => {
  await mac.launchApp()
  const registerService = jest.spyOn(mac.platform.bonjour, 'registerService')

  mac.app.handleWake()

  expect(registerService).toHaveBeenCalledTimes(1)
  expect(mac.platform.bonjour.services).toHaveLength(1)
})

test.each(['denied', 'failed'])('a %s registration is reported', async (status) => {
  mac.platform.bonjour.status = status
  await mac.launchApp()

  jest.advanceTimersByTime(1_000)

  expect(await mac.getPairingState()).toMatchObject({ status: 'ready', bonjour: status })
})

test('advertising starts once the user allows Local Network access', async () => {
  mac.platform.bonjour.status = 'denied'
  await mac.launchApp()
  jest.advanceTimersByTime(1_000)

  mac.platform.bonjour.status = 'advertising'
  jest.advanceTimersByTime(6_000)

  expect(await mac.getPairingState()).toMatchObject({ bonjour: 'advertising' })
  expect(mac.platform.bonjour.services).toHaveLength(1)
})

test('quitting withdraws the service', async () => {
  await mac.launchApp()
  await mac.pairPhone()

  await mac.app.stop()

  expect(mac.platform.bonjour.services).toEqual([])
})
