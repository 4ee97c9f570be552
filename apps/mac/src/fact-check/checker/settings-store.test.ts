import { startHarness, UNREADABLE_FILES } from '../test-support/harness'

const FILE_NAME = 'fact-check-settings.json'

test('the defaults are Check ahead and 200 requests a day', async () => {
  const harness = await startHarness()

  expect(harness.state).toMatchObject({ checkAhead: true, dailyLimit: 200 })
})

test('settings survive a restart', async () => {
  const harness = await startHarness()
  await harness.sendCommand('setCheckAhead', { isEnabled: false })
  await harness.sendCommand('setDailyLimit', { dailyLimit: 30 })

  await harness.restartService()

  expect(harness.state).toMatchObject({ checkAhead: false, dailyLimit: 30 })
})

test('a setting that cannot be saved is rejected and not applied', async () => {
  const harness = await startHarness()
  harness.breakDataDirectory()

  await expect(harness.sendCommand('setDailyLimit', { dailyLimit: 30 })).rejects.toThrow()

  expect(harness.service.getState().dailyLimit).toBe(200)
})

test('the version 1 settings file opens', async () => {
  const harness = await startHarness()

  await harness.restartWithFixture(FILE_NAME)

  expect(harness.state).toMatchObject({ checkAhead: false, dailyLimit: 50 })
})

describe.each(UNREADABLE_FILES)('%s', (_name, text) => {
  test('gives the lowest spending settings', async () => {
    const harness = await startHarness()

    await harness.restartWithFile(FILE_NAME, text)

    expect(harness.state).toMatchObject({ checkAhead: false, dailyLimit: 1 })
  })

  test('is kept under another name when a setting changes', async () => {
    const harness = await startHarness()
    await harness.restartWithFile(FILE_NAME, text)

    await harness.sendCommand('setDailyLimit', { dailyLimit: 30 })

    expect(harness.readDataFiles()).toEqual({
      [FILE_NAME]: expect.stringContaining('"dailyLimit": 30'),
      [`${FILE_NAME}.${Date.now()}.unreadable`]: text,
    })
  })
})
