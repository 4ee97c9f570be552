import { MAX_EXTENSION_MESSAGE_BYTES, MAX_PARAGRAPH_LENGTH } from '@tellpad/shared/fact-check'
import { createOutputItems } from '../../../../../dev/ai/output-items'
import { waitUntil } from '../../../../../dev/wait-until'
import { startWithApiKey } from '../test-support/harness'
import { A, FALSE_SENTENCE } from '../test-support/paragraphs'

test('an oversized message closes the socket', async () => {
  const { extension } = await startWithApiKey()

  extension.socket.send('x'.repeat(MAX_EXTENSION_MESSAGE_BYTES + 1))

  expect(await extension.waitForClose()).toBe(1009)
})

test('four paragraphs of Korean at the maximum length are accepted', async () => {
  const { extension } = await startWithApiKey()
  const [paragraph, ...nextParagraphs] = [...'가나다라'].map((id) => ({
    id,
    sentences: [id.repeat(MAX_PARAGRAPH_LENGTH)],
  }))

  extension.sendRest(paragraph, { nextParagraphs })

  expect(await extension.waitForMessages('result', 4)).toHaveLength(4)
})

test.each([
  ['text that is not JSON', (extension) => extension.socket.send('{"t":')],
  ['an unknown message', (extension) => extension.sendMessage({ t: 'unknown' })],
  [
    'a paragraph over the maximum length',
    (extension) => extension.sendRest({ id: '1', sentences: ['x'.repeat(2_000), 'x'] }),
  ],
])('%s closes the socket, and the next message is ignored', async (_name, sendInvalidMessage) => {
  const { harness, extension } = await startWithApiKey()

  sendInvalidMessage(extension)
  extension.sendRest(A)

  expect(await extension.waitForClose()).toBe(1008)
  expect(harness.state.requestCountToday).toBe(0)
})

test.each([
  ['messages', (extension) => extension.sendMessage({ t: 'leave' })],
  ['ping frames', (extension) => extension.socket.ping()],
])('more than 100 %s in a second close the socket', async (_name, sendFrame) => {
  const { extension } = await startWithApiKey()
  for (let count = 0; count < 50; count++) sendFrame(extension)
  await extension.flushMessages()

  for (let count = 0; count < 51; count++) sendFrame(extension)

  expect(await extension.waitForClose()).toBe(1008)
})

test('100 messages in each second are accepted', async () => {
  const { extension } = await startWithApiKey()

  for (let second = 0; second < 3; second++) {
    jest.advanceTimersByTime(1_000)
    for (let count = 0; count < 99; count++) extension.sendMessage({ t: 'leave' })
    await extension.flushMessages()
  }

  expect(extension.closeCode).toBeNull()
})

test('a peer that never reads is disconnected', async () => {
  const createOutput = (sentences) => createOutputItems(sentences.map(() => FALSE_SENTENCE.verdict))
  const { harness, extension } = await startWithApiKey({ createOutput })
  const paragraph = { id: 'large', sentences: Array(MAX_PARAGRAPH_LENGTH).fill('x') }
  await extension.checkParagraph(paragraph)

  // Each result is over 500 KB, so 90 of them exceed the kernel's socket buffers.
  extension.socket.pause()
  for (let count = 0; count < 90; count++) extension.sendRest(paragraph)
  await waitUntil(() => harness.state.extension.connectedCount === 0)

  extension.socket.resume()
  await extension.waitForClose()
  expect(extension.getMessages('result').length).toBeLessThan(90)
})
