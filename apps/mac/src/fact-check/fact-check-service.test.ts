import { waitUntil } from '../../../../dev/wait-until'
import { startHarness, startWithApiKey } from './test-support/harness'
import { A, FALSE_SENTENCE } from './test-support/paragraphs'

const PAUSES = [
  ['noAi', (harness) => harness.sendCommand('removeAi')],
  ['noPhone', (harness) => harness.phoneServer.setPhones([])],
  ['alertsOff', (harness) => harness.phoneServer.setPhones([{ hasFactAlerts: false }])],
]

test('a first launch has no AI and no approved extension', async () => {
  const harness = await startHarness()

  expect(harness.state).toMatchObject({
    account: { kind: 'none' },
    setup: { status: 'idle' },
    pauseReason: 'noAi',
    lastError: null,
    requestCountToday: 0,
    extension: { connectedCount: 0, approvedCount: 0, approvalRequests: [] },
  })
})

describe.each(PAUSES)('the pause reason %s', (pauseReason, pauseChecks) => {
  test('reaches the window and the extension', async () => {
    const { harness, extension } = await startWithApiKey()

    await pauseChecks(harness)

    expect(harness.state.pauseReason).toBe(pauseReason)
    expect(await extension.waitForMessages('status', 2)).toEqual([
      { t: 'status', pauseReason: null, checkAhead: true },
      { t: 'status', pauseReason, checkAhead: true },
    ])
  })

  test('answers a rest with the status, and sends no text', async () => {
    const { harness, extension } = await startWithApiKey()
    await pauseChecks(harness)

    extension.sendRest(A)

    const statuses = await extension.waitForMessages('status', 3)
    expect(statuses.at(-1).pauseReason).toBe(pauseReason)
    expect(harness.state.requestCountToday).toBe(0)
    expect(harness.ai.checks).toEqual([])
  })
})

test('one phone with fact alerts on is enough', async () => {
  const { harness, extension } = await startWithApiKey()

  harness.phoneServer.setPhones([{ hasFactAlerts: false }, { hasFactAlerts: true }])

  expect(await extension.checkParagraph(A)).toMatchObject({ t: 'result' })
})

test('the extension gets a status only when it changes', async () => {
  const { harness, extension } = await startWithApiKey()

  await harness.sendCommand('setDailyLimit', { dailyLimit: 10 })
  await harness.sendCommand('setCheckAhead', { isEnabled: false })
  await extension.flushMessages()

  expect(extension.getMessages('status').map(({ checkAhead }) => checkAhead)).toEqual([true, false])
})

test.each([
  ['removing the AI', (harness) => harness.sendCommand('removeAi')],
  ['stopping the service', (harness) => harness.service.stop()],
])('%s aborts a request in flight without an error', async (_name, interrupt) => {
  const { harness, extension } = await startWithApiKey({ isHolding: true })
  extension.sendRest(A)
  const check = await harness.waitForCheck(A)

  await interrupt(harness)
  await waitUntil(() => check.isClosed)

  expect(harness.state.lastError).toBeNull()
})

test('a rest in progress is answered by a newly selected model', async () => {
  const { harness, extension } = await startWithApiKey({ isHolding: true })
  const answer = extension.checkParagraph(A)
  await harness.waitForCheck(A)
  harness.ai.setOptions({ isHolding: false })

  await harness.sendCommand('selectModel', { model: 'gpt-5.6-sol' })

  expect(await answer).toMatchObject({ t: 'result' })
})

test('no page text is stored', async () => {
  const { harness, extension } = await startWithApiKey()

  await extension.checkParagraph(A)

  expect(JSON.stringify(harness.readDataFiles())).not.toContain(FALSE_SENTENCE.text)
})
