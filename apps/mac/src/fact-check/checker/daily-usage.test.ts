import { startHarness, startWithApiKey, UNREADABLE_FILES } from '../test-support/harness'
import { A, B, C, D } from '../test-support/paragraphs'

const FILE_NAME = 'fact-check-usage.json'

async function startAtLimit() {
  const { harness, extension } = await startWithApiKey()
  await harness.sendCommand('setDailyLimit', { dailyLimit: 1 })
  await extension.checkParagraph(A)
  return { harness, extension }
}

afterEach(() => jest.restoreAllMocks())

test('concurrent requests stop at the limit, with the hovered paragraph first', async () => {
  const { harness, extension } = await startWithApiKey()
  await harness.sendCommand('setDailyLimit', { dailyLimit: 2 })

  extension.sendRest(A, { nextParagraphs: [B, C, D] })
  await extension.waitForMessages('result', 2)

  expect(harness.getCheckedIds()).toEqual(['A', 'B'])
  expect(harness.state.requestCountToday).toBe(2)
})

describe('at the daily limit', () => {
  test('a new paragraph gets an error', async () => {
    const { harness, extension } = await startAtLimit()

    expect(await extension.checkParagraph(B)).toMatchObject({ code: 'dailyLimitReached' })
    expect(harness.state.lastError).toBe('dailyLimitReached')
  })

  test('a cached paragraph gets its result', async () => {
    const { extension } = await startAtLimit()

    expect(await extension.checkParagraph(A)).toMatchObject({ t: 'result' })
  })

  test('a higher limit resumes checks', async () => {
    const { harness, extension } = await startAtLimit()

    await harness.sendCommand('setDailyLimit', { dailyLimit: 5 })

    expect(harness.state.lastError).toBeNull()
    expect(await extension.checkParagraph(B)).toMatchObject({ t: 'result' })
  })

  test('a restart does not resume checks', async () => {
    const { harness } = await startAtLimit()

    await harness.restartService()

    const extension = await harness.connectApprovedExtension()
    expect(await extension.checkParagraph(B)).toMatchObject({ code: 'dailyLimitReached' })
  })

  test.each([
    ['local midnight resumes checks', '2027-01-09T07:59:59Z', 'result'],
    ['UTC midnight does not resume checks', '2027-01-08T23:59:59Z', 'checkError'],
  ])('%s, eight hours west of UTC', async (_name, startTime, expectedType) => {
    jest.setSystemTime(new Date(startTime))
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(480)
    const { extension } = await startAtLimit()

    jest.advanceTimersByTime(1_000)

    expect(await extension.checkParagraph(B)).toMatchObject({ t: expectedType })
  })
})

test('the limit holds while the count cannot be saved', async () => {
  const { harness, extension } = await startWithApiKey()
  await harness.sendCommand('setDailyLimit', { dailyLimit: 1 })
  harness.breakDataDirectory()

  await extension.checkParagraph(A)

  expect(await extension.checkParagraph(B)).toMatchObject({ code: 'dailyLimitReached' })
})

test('the version 1 usage file opens', async () => {
  jest.setSystemTime(new Date(2027, 0, 8, 12))
  const harness = await startHarness()

  await harness.restartWithFixture(FILE_NAME)

  expect(harness.state.requestCountToday).toBe(12)
})

describe.each(UNREADABLE_FILES)('%s', (_name, text) => {
  test('counts as a reached limit', async () => {
    const harness = await startHarness()

    await harness.restartWithFile(FILE_NAME, text)

    expect(harness.state).toMatchObject({ requestCountToday: 200, lastError: 'dailyLimitReached' })
  })

  test('does not block the next day', async () => {
    const harness = await startHarness()
    await harness.restartWithFile(FILE_NAME, text)

    jest.advanceTimersByTime(25 * 60 * 60 * 1_000)
    await harness.restartService()

    expect(harness.state.requestCountToday).toBe(0)
  })
})
