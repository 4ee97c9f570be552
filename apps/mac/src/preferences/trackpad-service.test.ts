import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { setUpApp } from '../app/test-support/app-fixture'
import { createTap } from '../link/test-support/mac-fixture'

const mac = setUpApp()

const getDataPath = (name) => join(mac.platform.dataDirectory, name)
const getTrackpadState = async () => (await mac.getState()).trackpad

function setMacTapToClick(Clicking) {
  mac.platform.preferenceReader.writeValues('com.apple.AppleMultitouchTrackpad', { Clicking })
}

/** Taps the pad, and returns the types of the resulting actions. */
async function performTap(phone) {
  const onAction = mac.recordEvents('action')
  await phone.deliverMessages(...createTap(performance.now()))
  return onAction.mock.calls.map(([action]) => action.type)
}

beforeEach(() => {
  setMacTapToClick(false)
  return mac.launchApp()
})

test('a tap does not click while the Mac has tap to click off', async () => {
  expect(await performTap(await mac.pairPhone())).toEqual([])
})

test('a change in System Settings reaches a connected phone within 2 s', async () => {
  const phone = await mac.pairPhone()

  setMacTapToClick(true)
  jest.advanceTimersByTime(2_000)

  expect(await performTap(phone)).toEqual(['button', 'button'])
})

test('touches read no preferences', async () => {
  const phone = await mac.pairPhone()
  const readValue = jest.spyOn(mac.platform.preferenceReader, 'readValue')

  await performTap(phone)

  expect(readValue).not.toHaveBeenCalled()
})

describe('always tap to click', () => {
  const turnOnOverride = () => mac.sendCommand('setAlwaysTapToClick', { isEnabled: true })

  test("it overrides the Mac's setting", async () => {
    await turnOnOverride()

    expect(await performTap(await mac.pairPhone())).toEqual(['button', 'button'])
  })

  test('it is kept across launches', async () => {
    await turnOnOverride()

    await mac.launchApp()

    expect(await getTrackpadState()).toMatchObject({
      alwaysTapToClick: true,
      macTapToClick: false,
      settings: { tapToClick: true },
    })
  })

  test('it is read from a version 1 file', async () => {
    copyFileSync(
      new URL('test-support/trackpad-v1.json', import.meta.url),
      getDataPath('trackpad.json'),
    )

    await mac.launchApp()

    expect(await getTrackpadState()).toMatchObject({ alwaysTapToClick: true })
  })

  test('saving it keeps a copy of a file from a later version', async () => {
    writeFileSync(getDataPath('trackpad.json'), '{"formatVersion":2}')

    await turnOnOverride()

    const contents = readdirSync(getDataPath('.')).map((name) =>
      readFileSync(getDataPath(name), 'utf8'),
    )
    expect(contents).toContain('{"formatVersion":2}')
  })
})
