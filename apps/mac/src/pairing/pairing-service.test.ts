import { once } from 'node:events'
import { readFileSync, writeFileSync } from 'node:fs'
import { createServer } from 'node:net'
import { join } from 'node:path'
import { parsePairingCode } from '@tellpad/shared/protocol'
import { connectRawPhone } from '../../../../dev/fakes/raw-phone'
import { setUpApp } from '../app/test-support/app-fixture'

const mac = setUpApp()

const getFilePath = () => join(mac.platform.dataDirectory, 'pairing.json')
const getPairingCode = async () => (await mac.getPairingState()).pairingCode
const getVisiblePayload = async () => parsePairingCode(await getPairingCode()).payload

describe('the pairing code', () => {
  beforeEach(() => mac.launchApp())

  test('a phone pairs with the code shown on first run', async () => {
    await connectRawPhone(await getVisiblePayload())

    expect(await mac.getPairingState()).toMatchObject({ hasPairedPhone: true })
  })

  test('it hides when a phone pairs', async () => {
    await mac.pairPhone()

    expect(await getPairingCode()).toBeNull()
  })

  test('it hides when a second phone pairs', async () => {
    await mac.pairPhone()
    await mac.pairPhone()

    expect(await getPairingCode()).toBeNull()
  })

  test('it stays when a connected phone changes a setting', async () => {
    const phone = await mac.pairPhone()
    await mac.scanCode()

    await phone.deliverMessages({ t: 'factAlerts', enabled: true })

    expect(await getPairingCode()).not.toBeNull()
  })

  test('it hides when the window closes', async () => {
    mac.app.handleWindowHidden()

    expect(await getPairingCode()).toBeNull()
  })

  test('it is hidden on later launches', async () => {
    await mac.launchApp()

    expect(await getPairingCode()).toBeNull()
  })

  test('it follows a change of LAN address', async () => {
    mac.platform.lanAddress = '192.168.1.77'
    jest.advanceTimersByTime(1_000)

    expect((await getVisiblePayload()).host).toBe('192.168.1.77')
  })

  test('it has no host while the Mac is on no network', async () => {
    mac.platform.lanAddress = null
    jest.advanceTimersByTime(1_000)

    expect(JSON.parse(await getPairingCode())).not.toHaveProperty('host')
  })

  test('it carries an emoji name that is too long for Bonjour', async () => {
    mac.platform.computerName = '💻'.repeat(20)

    expect(await mac.scanCode()).toMatchObject({ name: '💻'.repeat(20), svc: '💻'.repeat(15) })
  })
})

describe('a later launch', () => {
  beforeEach(() => mac.launchApp())

  test('it keeps the id, port and secret', async () => {
    const payload = await mac.scanCode()

    await mac.launchApp()

    expect(await mac.scanCode()).toEqual(payload)
  })

  test('it remembers that a phone has paired', async () => {
    await mac.pairPhone()

    await mac.launchApp()

    expect(await mac.getPairingState()).toMatchObject({ hasPairedPhone: true })
  })
})

describe('a taken port', () => {
  let originalPayload, otherServer

  beforeEach(async () => {
    await mac.launchApp()
    originalPayload = await mac.scanCode()
    await mac.app.stop()
    otherServer = createServer().listen(originalPayload.port, '127.0.0.1')
    await once(otherServer, 'listening')
    await mac.launchApp()
  })

  afterEach(() => once(otherServer.close(), 'close'))

  test('a paired phone connects to the port that is advertised instead', async () => {
    const [{ port }] = mac.platform.bonjour.services

    await connectRawPhone({ ...originalPayload, port })

    expect((await mac.getState()).phones).toHaveLength(1)
  })

  test('the replacement is saved', async () => {
    const { port } = await mac.getPairingState()

    await mac.launchApp()

    expect(await mac.getPairingState()).toMatchObject({ port })
  })
})

describe('reset', () => {
  beforeEach(() => mac.launchApp())

  test('it closes every session', async () => {
    await mac.pairPhone()
    await mac.pairPhone()

    await mac.sendCommand('resetPairing')

    expect(await mac.getState()).toMatchObject({ phones: [], pairing: { hasPairedPhone: false } })
  })

  test('it shows a code with a new secret, and the same id and port', async () => {
    const { secret, ...otherFields } = await mac.scanCode()
    mac.app.handleWindowHidden()

    await mac.sendCommand('resetPairing')

    expect(await getVisiblePayload()).toMatchObject(otherFields)
    expect((await getVisiblePayload()).secret).not.toBe(secret)
  })

  test('the old secret is rejected', async () => {
    const oldPayload = await mac.scanCode()

    await mac.sendCommand('resetPairing')

    await expect(connectRawPhone(oldPayload)).rejects.toThrow('rejected')
  })

  test('if the new secret cannot be saved, the old pairing stays', async () => {
    const payload = await mac.scanCode()
    mac.platform.secretCipher.isAvailable = false

    await expect(mac.sendCommand('resetPairing')).rejects.toThrow('keychain')

    expect(await mac.scanCode()).toEqual(payload)
  })
})

describe('a locked keychain', () => {
  let payload

  beforeEach(async () => {
    await mac.launchApp()
    payload = await mac.scanCode()
    mac.platform.secretCipher.isAvailable = false
    await mac.launchApp()
  })

  test('it is reported, and nothing is advertised', async () => {
    expect(await mac.getPairingState()).toEqual({ status: 'error', errorCode: 'secretUnreadable' })
    expect(mac.platform.bonjour.services).toEqual([])
  })

  test('retry restores the same pairing once it is unlocked', async () => {
    mac.platform.secretCipher.isAvailable = true

    await mac.sendCommand('retryPairing')

    expect(await mac.scanCode()).toEqual(payload)
  })

  test('a double click on retry keeps the port', async () => {
    mac.platform.secretCipher.isAvailable = true

    await Promise.all([mac.sendCommand('retryPairing'), mac.sendCommand('retryPairing')])

    expect(await mac.getPairingState()).toMatchObject({ status: 'ready', port: payload.port })
  })
})

describe('a damaged file', () => {
  beforeEach(() => {
    writeFileSync(getFilePath(), '{"formatVer')
    return mac.launchApp()
  })

  test('it is reported, and retry leaves it as it is', async () => {
    await mac.sendCommand('retryPairing')

    expect(await mac.getPairingState()).toEqual({ status: 'error', errorCode: 'secretUnreadable' })
    expect(readFileSync(getFilePath(), 'utf8')).toBe('{"formatVer')
  })

  test('after a reset a phone can pair', async () => {
    await mac.sendCommand('resetPairing')

    await mac.pairPhone()

    expect((await mac.getState()).phones).toHaveLength(1)
  })
})

describe('other failures', () => {
  test('a first secret that cannot be saved is reported instead of shown', async () => {
    mac.platform.secretCipher.isAvailable = false

    await mac.launchApp()

    expect(await mac.getPairingState()).toEqual({ status: 'error', errorCode: 'saveFailed' })
  })

  test('a server that cannot listen on any port is reported', async () => {
    await mac.launchApp()
    jest.spyOn(mac.app.phoneServer, 'listen').mockRejectedValue(new Error('listen EMFILE'))

    await mac.sendCommand('resetPairing')

    expect(await mac.getPairingState()).toEqual({ status: 'error', errorCode: 'listenFailed' })
  })

  test('a phone stays connected if saving hasPairedPhone fails', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {})
    await mac.launchApp()
    mac.platform.secretCipher.isAvailable = false

    await mac.pairPhone()

    expect((await mac.getState()).phones).toHaveLength(1)
    expect(logError).toHaveBeenCalledTimes(1)
  })
})
