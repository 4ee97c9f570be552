import { REST_DELAY_MS, RestTracker, VERIFY_INTERVAL_MS } from './rest-tracker'

const ON_SENTENCE = { x: 10, y: 10 }
const OFF_SENTENCE = { x: 10, y: 90 }

let options, tracker

beforeEach(() => {
  jest.useFakeTimers()
  options = {
    findSentence: jest.fn(async () => 'sentence'),
    measureSentence: jest.fn(() => [{ left: 0, top: 0, right: 100, bottom: 20 }]),
    onRest: jest.fn(),
    onMiss: jest.fn(),
    onLeave: jest.fn(),
    onSentenceMove: jest.fn(),
  }
  tracker = new RestTracker(options)
  tracker.handleMove(ON_SENTENCE)
})
afterEach(() => jest.useRealTimers())

test('a rest starts 300 ms after the last move', async () => {
  await jest.advanceTimersByTimeAsync(299)
  expect(options.onRest).not.toHaveBeenCalled()
  await jest.advanceTimersByTimeAsync(1)
  expect(options.onRest).toHaveBeenCalledWith('sentence', ON_SENTENCE)
})

test('a lookup of 40 ms does not delay the rest', async () => {
  options.findSentence.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 40, 'sentence')),
  )
  await jest.advanceTimersByTimeAsync(REST_DELAY_MS)
  expect(options.onRest).toHaveBeenCalledTimes(1)
})

test('a scroll postpones the rest', async () => {
  await jest.advanceTimersByTimeAsync(REST_DELAY_MS - 1)
  tracker.handleScroll()
  await jest.advanceTimersByTimeAsync(REST_DELAY_MS - 1)
  expect(options.onRest).not.toHaveBeenCalled()
})

test('no rest starts if the cursor moves during the lookup', async () => {
  options.findSentence.mockImplementationOnce(async () => {
    tracker.handleMove(OFF_SENTENCE)
    return 'sentence'
  })
  await jest.advanceTimersByTimeAsync(REST_DELAY_MS)
  expect(options.onRest).not.toHaveBeenCalled()
})

describe('during a rest', () => {
  beforeEach(async () => {
    await jest.advanceTimersByTimeAsync(REST_DELAY_MS)
    jest.clearAllMocks()
  })

  test('a moving cursor causes no layout work', async () => {
    for (let x = 0; x < 100; x++) {
      tracker.handleMove({ x, y: 10 })
      await jest.advanceTimersByTimeAsync(16)
    }
    expect(options.findSentence).not.toHaveBeenCalled()
    expect(options.measureSentence).not.toHaveBeenCalled()
  })

  test('the first move off the sentence ends it', () => {
    tracker.handleMove(OFF_SENTENCE)
    expect(options.onLeave).toHaveBeenCalledTimes(1)
  })

  test('a sentence that disappears ends it', async () => {
    options.measureSentence.mockReturnValue([])
    await jest.advanceTimersByTimeAsync(VERIFY_INTERVAL_MS)
    expect(options.onLeave).toHaveBeenCalledTimes(1)
  })

  test('an interruption leaves no timer', () => {
    tracker.handleMove({ ...ON_SENTENCE })
    tracker.handleInterrupt()
    expect(jest.getTimerCount()).toBe(0)
  })
})
