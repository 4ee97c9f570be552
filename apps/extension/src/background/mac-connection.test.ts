import { EXTENSION_PING_INTERVAL_MS } from '@tellpad/shared/fact-check'
import { READY_STATUS } from '../../../../dev/extension/fake-mac-server'
import { RECONNECT_DELAY_MS } from './mac-connection'
import { createConnection, TARGET } from './test-support/fake-connection'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('opens no socket until it is acquired', () => {
  expect(createConnection().sockets).toEqual([])
})

describe('an acquired connection', () => {
  let connection, sockets, releaseConnection

  beforeEach(() => {
    ;({ connection, sockets } = createConnection())
    releaseConnection = connection.acquire()
    sockets[0].onopen()
  })

  test('shares one socket', () => {
    connection.acquire()
    connection.setTarget({ ...TARGET })
    expect(sockets).toHaveLength(1)
  })

  test('sends only hello before the approval', () => {
    sockets[0].receiveMessage({ t: 'approvalPending', confirmationCode: '1234' })
    connection.send({ t: 'leave' })
    expect(sockets[0].sentMessages).toEqual([{ t: 'hello', v: 1, token: TARGET.token }])
  })

  test('sends heartbeats while it waits for the approval', () => {
    sockets[0].receiveMessage({ t: 'approvalPending', confirmationCode: '1234' })
    jest.advanceTimersByTime(EXTENSION_PING_INTERVAL_MS)
    expect(sockets[0].sentMessages.at(-1)).toEqual({ t: 'ping' })
  })

  test('is unreachable after an unanswered heartbeat', () => {
    sockets[0].receiveMessage(READY_STATUS)
    jest.advanceTimersByTime(EXTENSION_PING_INTERVAL_MS * 2)
    expect(connection.getState()).toEqual({ status: 'unreachable' })
  })

  test('reconnects after the socket closes', () => {
    sockets[0].onclose()
    jest.advanceTimersByTime(RECONNECT_DELAY_MS)
    expect(sockets).toHaveLength(2)
  })

  test('does not reconnect once it is released', () => {
    sockets[0].onclose()
    releaseConnection()
    jest.runAllTimers()
    expect(sockets).toHaveLength(1)
  })

  test('does not reconnect after a denial', () => {
    sockets[0].receiveMessage({ t: 'approvalDenied' })
    connection.acquire()
    jest.runAllTimers()
    expect(sockets).toHaveLength(1)
  })

  test('closes the old socket when the port changes', () => {
    connection.setTarget({ ...TARGET, url: 'ws://mac.test:5000' })
    expect(sockets.map(({ close }) => close.mock.calls.length)).toEqual([1, 0])
  })

  test('ignores a result with a source that is not a web address', () => {
    const handleOutcome = jest.fn()
    connection.events.on('outcome', handleOutcome)
    const sources = [{ title: 'Source', url: 'javascript:void 0' }]
    const verdicts = [{ level: 'false', correction: null, sources }]
    sockets[0].receiveMessage({ t: 'result', paragraphId: '1', verdicts })
    expect(handleOutcome).not.toHaveBeenCalled()
  })
})
