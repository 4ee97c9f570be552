import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { fileURLToPath } from 'node:url'
import { FakeSecretCipher } from '../../../../dev/fakes/secret-cipher'
import { createTemporaryDirectory } from '../../../../dev/test-support/temporary-directory'
import { PairingStore } from './pairing-store'

const getSupportPath = (name) => fileURLToPath(new URL(`test-support/${name}`, import.meta.url))

let directory, filePath, store

beforeEach(() => {
  directory = createTemporaryDirectory()
  filePath = join(directory, 'pairing.json')
  store = new PairingStore(directory, new FakeSecretCipher())
})

test('it opens a version 1 file', () => {
  copyFileSync(getSupportPath('pairing-v1.json'), filePath)

  expect(store.loadPairing().content).toEqual({
    id: '7f1d5c1e-3b0a-4c57-9a55-0d6f4e2b8c31',
    port: 47_820,
    hasPairedPhone: true,
    secret: 'AAECAwQFBgcICQoLDA0ODxAREhMUFRYXGBkaGxwdHh8=',
  })
})

test('the file does not hold the secret in plaintext', () => {
  const { secret } = store.createPairing()

  expect(readFileSync(filePath, 'utf8')).not.toContain(secret)
})

test('a secret that is not 32 bytes is unreadable', () => {
  store.savePairing({ ...store.createPairing(), secret: 'AAEC' })

  expect(store.loadPairing()).toEqual({ status: 'unreadable' })
})

test('a file from a later version is unreadable', () => {
  store.createPairing()
  const content = JSON.parse(readFileSync(filePath, 'utf8'))
  writeFileSync(filePath, JSON.stringify({ ...content, formatVersion: 2 }))

  expect(store.loadPairing()).toEqual({ status: 'unreadable' })
})

test.each([0, 7, 23])('a kill %i ms into a series of saves loses no pairing', async (delayMs) => {
  const { id, secret } = store.createPairing()
  const scriptPath = getSupportPath('save-repeatedly.ts')
  const child = spawn(process.execPath, ['--import', 'tsx', scriptPath, directory])
  await once(child.stdout, 'data')

  await sleep(delayMs)
  child.kill('SIGKILL')
  await once(child, 'close')

  expect(store.loadPairing().content).toMatchObject({ id, secret, port: expect.any(Number) })
})
