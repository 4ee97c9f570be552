import { createNanoEvents } from 'nanoevents'
import { waitUntil } from '../../../../dev/wait-until'
import { PendingConnections } from './pending-connections'
import { createTouch, setUpMac } from './test-support/mac-fixture'

describe('eviction order', () => {
  function addConnections(remoteAddresses) {
    const pendingConnections = new PendingConnections()
    const closedIndexes = []
    remoteAddresses.forEach((remoteAddress, index) => {
      const events = createNanoEvents()
      events.on('close', () => closedIndexes.push(index))
      pendingConnections.addConnection({ remoteAddress, events, close: () => events.emit('close') })
    })
    return closedIndexes
  }

  test('the 33rd connection evicts the oldest', () => {
    expect(addConnections(Array.from({ length: 33 }, (_, index) => `host-${index}`))).toEqual([0])
  })

  test('a flooding host does not evict an older connection from another host', () => {
    expect(addConnections(['phone', ...Array(33).fill('flooding-host')])).toEqual([1, 2])
  })
})

describe('while 500 idle or malformed connections arrive', () => {
  const mac = setUpMac()

  async function connectUnauthenticatedPeers(peerCount) {
    const sockets = []
    for (let index = 0; index < peerCount; index++) {
      const socket = await mac.connectSocket()
      // A third stay idle, a third send an invalid length and a third never finish their frame.
      if (index % 3 === 1) socket.write('not a frame')
      if (index % 3 === 2)
        socket.write(Buffer.concat([Buffer.from([0, 0, 0x40, 0]), Buffer.alloc(16_000)]))
      sockets.push(socket)
    }
    return sockets
  }

  test('a paired phone still connects and moves the cursor', async () => {
    await connectUnauthenticatedPeers(250)
    const [phone] = await Promise.all([mac.connectPhone(), connectUnauthenticatedPeers(250)])
    await phone.deliverMessages(
      createTouch(0, 'pad', 'began'),
      createTouch(100, 'pad', 'moved', 0.7),
    )
    expect(mac.actions).toContainEqual(expect.objectContaining({ type: 'move' }))
  })

  test('only 32 of them stay open', async () => {
    const sockets = [...(await connectUnauthenticatedPeers(499)), await mac.connectSocket()]
    const countOpenSockets = () => sockets.filter((socket) => !socket.closed).length
    await waitUntil(() => countOpenSockets() <= 32)
    expect(countOpenSockets()).toBe(32)
  })
})
