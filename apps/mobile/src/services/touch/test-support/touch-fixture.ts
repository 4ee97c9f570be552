import { createNanoEvents } from 'nanoevents'
import { FakeTouchScreen } from '../../../../../../dev/fakes/touch-screen'
import { TouchSender } from '../touch-sender'
import { computeZoneLayout } from '../zone-layout'

export const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 }
export const LAYOUT = computeZoneLayout({ width: 400, height: 800 }, NO_INSETS)
/** The OS clock's reading when the JavaScript clock reads 0. */
export const OS_CLOCK_ORIGIN_MS = 1_000_000

/** A TouchSender on a 400 × 800 surface, whose link records messages. It installs fake timers. */
export function createTouchFixture() {
  jest.useFakeTimers()
  const messages = []
  const linkEvents = createNanoEvents()
  const macLink = {
    send: (message) => messages.push(message),
    onState: (listener) => linkEvents.on('state', listener),
  }
  const onMenuGesture = jest.fn()
  const sender = new TouchSender(macLink, onMenuGesture)
  sender.setLayout(LAYOUT)

  const getTouchMessages = () => messages.filter(({ t }) => t === 'touch')
  const getPoints = () => getTouchMessages().flatMap(({ points }) => points)
  return {
    sender,
    screen: new FakeTouchScreen(sender, () => OS_CLOCK_ORIGIN_MS + performance.now()),
    onMenuGesture,
    messages,
    getTouchMessages,
    getPoints,
    /** Returns the phases of each touch message, and the type of each other message. */
    getMessageKinds: () =>
      messages.flatMap(({ t, points }) => points?.map(({ phase }) => phase) ?? t),
    setLinkState: (state) => linkEvents.emit('state', { state }),
  }
}
