import { waitUntil } from '../../../../../dev/wait-until'
import { CHROME_ORIGIN, createToken } from '../test-support/extension-client'
import { startHarness, startWithApiKey, UNREADABLE_FILES } from '../test-support/harness'
import { A } from '../test-support/paragraphs'

const FILE_NAME = 'approved-extensions.json'
const getTypes = ({ messages }) => messages.map(({ t }) => t)

describe('an unknown token', () => {
  test.each([
    ['Chrome', CHROME_ORIGIN],
    ['Safari', 'safari-web-extension://0B5C1A7E-43D2-4F6B-9C1D-7A2E5F8B3C90'],
  ])('from %s shows the same code in the popup and the window', async (browserName, origin) => {
    const harness = await startHarness()

    const extension = await harness.connectExtension({ origin })

    const [{ confirmationCode }] = extension.getMessages('approvalPending')
    expect(confirmationCode).toMatch(/^\d{6}$/)
    expect(harness.state.extension.approvalRequests).toEqual([
      { requestId: expect.any(String), browserName, confirmationCode },
    ])
  })

  test('gets only pongs until it is approved', async () => {
    const { harness } = await startWithApiKey()
    const extension = await harness.connectExtension({ token: createToken('unknown') })

    extension.sendRest(A)
    await harness.sendCommand('setCheckAhead', { isEnabled: false })
    await extension.flushMessages()

    expect(getTypes(extension)).toEqual(['approvalPending', 'pong'])
    expect(harness.state.requestCountToday).toBe(0)
  })

  test('cannot be replaced by a second hello', async () => {
    const harness = await startHarness()
    const extension = await harness.connectExtension()
    extension.sendHello(createToken('second'))
    await extension.flushMessages()

    await harness.answerLatestApproval(true)

    const secondExtension = await harness.connectExtension({ token: createToken('second') })
    expect(getTypes(secondExtension)).toEqual(['approvalPending'])
  })

  test('is told of a denial and disconnected', async () => {
    const harness = await startHarness()
    const extension = await harness.connectExtension()

    await harness.answerLatestApproval(false)
    await extension.waitForClose()

    expect(getTypes(extension)).toEqual(['approvalPending', 'approvalDenied'])
    expect(harness.state.extension).toMatchObject({ approvedCount: 0, approvalRequests: [] })
  })

  test('cannot be approved after its socket closes', async () => {
    const harness = await startHarness()
    const extension = await harness.connectExtension()
    const [{ requestId }] = harness.state.extension.approvalRequests

    extension.socket.close()
    await waitUntil(() => harness.state.extension.approvalRequests.length === 0)
    await harness.sendCommand('answerApproval', { requestId, isApproved: true })

    expect(harness.service.getState().extension.approvedCount).toBe(0)
  })

  test('stays pending if its approval cannot be saved', async () => {
    const harness = await startHarness()
    await harness.connectExtension()
    harness.breakDataDirectory()

    await expect(harness.answerLatestApproval(true)).rejects.toThrow()

    expect(harness.service.getState().extension.approvalRequests).toHaveLength(1)
  })
})

describe('an approval', () => {
  test('admits each socket with that token, and no other', async () => {
    const harness = await startHarness()
    await harness.connectExtension({ token: createToken('other') })
    const [otherRequest] = harness.state.extension.approvalRequests
    await harness.connectExtension()
    await harness.connectExtension()

    await harness.answerLatestApproval(true)

    expect(harness.state.extension).toMatchObject({
      connectedCount: 2,
      approvedCount: 1,
      approvalRequests: [otherRequest],
    })
  })

  test('survives a restart', async () => {
    const harness = await startHarness()
    await harness.connectApprovedExtension()

    await harness.restartService()

    expect(getTypes(await harness.connectExtension())).toEqual(['status'])
  })

  test('does not store the token', async () => {
    const harness = await startHarness()
    const token = createToken('secret')

    await harness.connectApprovedExtension({ token })

    expect(harness.readDataFiles()[FILE_NAME]).not.toContain(token)
  })

  test('in a version 1 file is accepted', async () => {
    const harness = await startHarness()

    await harness.restartWithFixture(FILE_NAME)

    const extension = await harness.connectExtension({ token: createToken('fixture') })
    expect(getTypes(extension)).toEqual(['status'])
  })

  test.each(UNREADABLE_FILES)('does not overwrite %s', async (_name, text) => {
    const harness = await startHarness()
    await harness.restartWithFile(FILE_NAME, text)

    await harness.connectApprovedExtension()

    expect(Object.values(harness.readDataFiles())).toContain(text)
  })
})

describe('revoking approvals', () => {
  test('disconnects each extension with a denial, so that it does not ask again', async () => {
    const { harness, extension } = await startWithApiKey()

    await harness.sendCommand('revokeExtensions')
    await extension.waitForClose()

    expect(extension.messages.at(-1)).toEqual({ t: 'approvalDenied' })
    expect(harness.state.extension).toMatchObject({ connectedCount: 0, approvedCount: 0 })
  })

  test('survives a restart', async () => {
    const { harness } = await startWithApiKey()
    await harness.sendCommand('revokeExtensions')

    await harness.restartService()

    expect(getTypes(await harness.connectExtension())).toEqual(['approvalPending'])
  })
})

test('a rest before hello is ignored', async () => {
  const { harness } = await startWithApiKey()
  const extension = await harness.openSocket()

  extension.sendRest(A)
  await extension.flushMessages()

  expect(getTypes(extension)).toEqual(['pong'])
  expect(harness.state.requestCountToday).toBe(0)
})

test('another protocol version is told the supported one', async () => {
  const harness = await startHarness()
  const extension = await harness.openSocket()

  extension.sendMessage({ t: 'hello', v: 2, token: createToken('later') })
  await extension.waitForClose()

  expect(extension.messages).toEqual([{ t: 'unsupportedVersion', v: 1 }])
})

describe('with three approvals pending', () => {
  async function startWithPendingApprovals() {
    const { harness } = await startWithApiKey()
    for (const label of [1, 2, 3]) await harness.connectExtension({ token: createToken(label) })
    return harness
  }

  test('a fourth is told to try again later', async () => {
    const harness = await startWithPendingApprovals()

    const extension = await harness.connectExtension({ token: createToken(4) })

    expect(extension.closeCode).toBe(1013)
  })

  test('an approved extension still connects', async () => {
    const harness = await startWithPendingApprovals()

    expect(getTypes(await harness.connectExtension())).toEqual(['status'])
  })
})

test('a seventeenth approved connection is told to try again later', async () => {
  const harness = await startHarness()
  for (let count = 0; count < 16; count++) await harness.connectApprovedExtension()

  const extension = await harness.connectExtension()

  expect(extension.closeCode).toBe(1013)
})
