import { READY_STATUS } from '../../../../dev/extension/fake-mac-server'
import { FrameRelay } from './frame-relay'
import { createConnection } from './test-support/fake-connection'

const PAUSED_STATUS = { ...READY_STATUS, pauseReason: 'noPhone' }
const REST = {
  t: 'rest',
  title: 'Walls',
  paragraph: { id: '1', sentences: ['The wall is long.'] },
  sentenceIndex: 0,
  nextParagraphs: [{ id: '2', sentences: ['The wall is old.'] }],
}

let relay, socket

beforeEach(() => {
  jest.useFakeTimers()
  const { connection, sockets } = createConnection()
  relay = new FrameRelay(connection, (_, text) => [text])
  connection.acquire()
  socket = sockets[0]
  socket.receiveMessage(READY_STATUS)
})
afterEach(() => jest.useRealTimers())

function restInNewFrame(isAllowed = () => true) {
  const send = jest.fn()
  const handler = relay.connectFrame({ url: 'https://example.com/', isAllowed, send })
  handler.handleMessage(REST)
  return { ...handler, send }
}

const listSentTypes = () => socket.sentMessages.map(({ t }) => t)

test('sends no text while checks are paused', () => {
  socket.receiveMessage(PAUSED_STATUS)
  restInNewFrame()
  expect(listSentTypes()).toEqual([])
})

test('sends the current rest once when checks resume', () => {
  socket.receiveMessage(PAUSED_STATUS)
  restInNewFrame()
  socket.receiveMessage(READY_STATUS)
  socket.receiveMessage(READY_STATUS)
  expect(listSentTypes()).toEqual(['rest'])
})

test('does not send a rest that ended during the pause', () => {
  socket.receiveMessage(PAUSED_STATUS)
  restInNewFrame().handleMessage({ t: 'leave' })
  socket.receiveMessage(READY_STATUS)
  expect(listSentTypes()).not.toContain('rest')
})

test('sends no further paragraphs while "Check ahead" is off', () => {
  socket.receiveMessage({ ...READY_STATUS, checkAhead: false })
  restInNewFrame()
  expect(socket.sentMessages[0].nextParagraphs).toEqual([])
})

test('stops a frame that is not allowed, and ignores its rest', () => {
  const frame = restInNewFrame(() => false)
  expect(frame.send.mock.calls).toEqual([[{ t: 'stop' }]])
  expect(listSentTypes()).toEqual([])
})

test('ends the rest of a frame that disconnects', () => {
  restInNewFrame().handleDisconnect()
  expect(listSentTypes()).toEqual(['rest', 'leave'])
})

test('tells a frame that another frame’s rest has replaced its own', () => {
  const firstFrame = restInNewFrame()
  restInNewFrame()
  expect(firstFrame.send).toHaveBeenLastCalledWith({ t: 'restReplaced' })
})

test('a late leave from one frame does not end the rest of another', () => {
  const firstFrame = restInNewFrame()
  restInNewFrame()
  firstFrame.handleMessage({ t: 'leave' })
  expect(listSentTypes()).toEqual(['rest', 'rest'])
})

test('gives a result only to the frame that asked for it', () => {
  const [firstFrame, secondFrame] = [restInNewFrame(), restInNewFrame()]
  const result = { t: 'result', paragraphId: '1', verdicts: [null] }
  socket.receiveMessage({ ...result, paragraphId: socket.sentMessages[0].paragraph.id })
  expect(firstFrame.send).toHaveBeenCalledWith(result)
  expect(secondFrame.send).not.toHaveBeenCalledWith(result)
})
