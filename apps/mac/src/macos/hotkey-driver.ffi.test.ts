import { setUpDriver } from './test-support/driver-fixture'

const createCommand = (command) => ({ type: 'system', command })

describe('with the private hotkey functions', () => {
  const { recorder, performActions } = setUpDriver()

  test.each([
    ['missionControl', 32],
    ['appExpose', 33],
    ['spaceLeft', 79],
    ['spaceRight', 81],
    ['lookUp', 70],
  ])("%s presses the user's shortcut for hotkey %i", (command, hotkeyId) => {
    recorder.setHotkey(hotkeyId, 46, 0x180000, true)

    expect(performActions(createCommand(command))).toEqual([
      { tap: 1, type: 10, keyCode: 46, flags: 0x180000 },
      { tap: 1, type: 11, keyCode: 46, flags: 0 },
    ])
  })

  test('the default shortcut is pressed when the lookup fails', () => {
    const [keyDown] = performActions(createCommand('missionControl'))

    expect(keyDown).toMatchObject({ keyCode: 126, flags: 0x840000 })
  })

  test('held modifier keys are left out of the key-down and restored by the key-up', () => {
    recorder.setHeldFlags(0x20000)

    const events = performActions(createCommand('spaceLeft'))

    expect(events.map(({ flags }) => flags)).toEqual([0x840000, 0x20000])
  })

  test('a shortcut that has no key posts nothing', () => {
    recorder.setHotkey(32, 0xffff, 0, true)

    expect(performActions(createCommand('missionControl'))).toEqual([])
  })

  test('a disabled shortcut posts nothing', () => {
    recorder.setHotkey(79, 123, 0x840000, false)

    expect(performActions(createCommand('spaceLeft'))).toEqual([])
  })
})

describe('on a macOS without the private hotkey functions', () => {
  const { performActions } = setUpDriver(['WITHOUT_PRIVATE_FUNCTIONS'])

  test.each([
    ['missionControl', 126, 0x840000],
    ['appExpose', 125, 0x840000],
    ['spaceLeft', 123, 0x840000],
    ['spaceRight', 124, 0x840000],
    ['lookUp', 2, 0x140000],
  ])('%s presses its default key %i', (command, keyCode, flags) => {
    expect(performActions(createCommand(command))).toEqual([
      { tap: 1, type: 10, keyCode, flags },
      { tap: 1, type: 11, keyCode, flags: 0 },
    ])
  })
})
