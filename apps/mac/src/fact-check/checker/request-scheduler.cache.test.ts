import { RequestScheduler } from './request-scheduler'

const DAY_MS = 24 * 60 * 60 * 1_000

/** The extension's rate limit makes the cache's bounds too slow to reach through the service. */
function createScheduler() {
  const requestCheck = jest.fn(async () => ({ status: 'checked', verdicts: [] }))
  const gate = { requestCheck, getBlockingError: () => null }
  const scheduler = new RequestScheduler(gate, (job) => job.resolve())
  const runJob = (cacheKey) =>
    new Promise((resolve) => scheduler.replaceQueue([{ cacheKey, isHovered: true, resolve }]))
  return { requestCheck, runJob }
}

afterEach(() => {
  jest.restoreAllMocks()
  jest.useRealTimers()
})

test('the cache evicts only the least recently used of 2,001 paragraphs', async () => {
  const { requestCheck, runJob } = createScheduler()
  for (let index = 0; index <= 2_000; index++) await runJob(`key-${index}`)
  requestCheck.mockClear()

  await runJob('key-1')
  expect(requestCheck).toHaveBeenCalledTimes(0)
  await runJob('key-0')
  expect(requestCheck).toHaveBeenCalledTimes(1)
})

test('a cached result expires after a day', async () => {
  // lru-cache keeps a reference to the real `performance` object.
  jest.useFakeTimers({ doNotFake: ['performance'] })
  jest.spyOn(performance, 'now').mockImplementation(() => Date.now())
  const { requestCheck, runJob } = createScheduler()
  await runJob('key')

  jest.advanceTimersByTime(DAY_MS + 1)
  await runJob('key')

  expect(requestCheck).toHaveBeenCalledTimes(2)
})
