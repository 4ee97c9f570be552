import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native'
import { createNanoEvents } from 'nanoevents'
import { Profiler } from 'react'
import { AccessibilityInfo, AppState, Dimensions } from 'react-native'
import { storeSampleMac } from '../../../../dev/fakes/paired-mac'
import { createFakePhoneServices } from '../../../../dev/fakes/phone-services'
import App from '../App'
import { TouchDispatcher } from './touch-dispatcher'

/** The size of the safe-area mock's frame. */
const WINDOW = { width: 320, height: 640, scale: 2, fontScale: 1 }

/** Operates the rendered app as a user would, and its fakes as the outside world would. */
export class AppDriver {
  renderCount = 0
  /** Every text that a screen reader was asked to speak, oldest first. */
  announcements = []
  appStateEvents = createNanoEvents()
  touchDispatcher = new TouchDispatcher()

  constructor(overrides = {}) {
    this.services = createFakePhoneServices({
      setKeepAwake: jest.fn(),
      openSystemSettings: jest.fn(),
      ...overrides,
    })
  }

  get playedPatterns() {
    return this.services.hapticEngine.playedPatterns
  }

  getSentMessages(type) {
    return this.services.macLink.sentMessages.filter((message) => message.t === type)
  }

  /** Stores a pairing for each of `macs`, then renders the app. */
  async launchApp(...macs) {
    for (const mac of macs) await storeSampleMac(this.services, mac)
    Dimensions.set({ window: WINDOW })
    AccessibilityInfo.announceForAccessibility = (text) => this.announcements.push(text)
    AppState.currentState = 'active'
    AppState.addEventListener = (type, listener) => ({
      remove: this.appStateEvents.on(type, listener),
    })
    await renderAsync(
      <Profiler id="app" onRender={() => this.renderCount++}>
        <App services={this.services} />
      </Profiler>,
    )
  }

  async relaunchApp() {
    await screen.unmountAsync()
    await this.launchApp()
  }

  /** Launches with one paired Mac, connects to it and dismisses the introduction. */
  async openTrackpad() {
    await this.launchApp({})
    await this.acceptConnection()
    await this.pressButton('Got it')
  }

  async chooseMenuItem(name) {
    await this.performAction(screen.getByLabelText('Trackpad'), 'openMenu')
    await this.pressButton(name)
  }

  pressButton(name) {
    return this.pressControl('button', name)
  }

  pressControl(role, name) {
    return act(async () => fireEvent.press(screen.getByRole(role, { name })))
  }

  /** Jest has no layout to drag across, so this reports the swipe and activates its button. */
  pressSwipeDelete(macName) {
    fireEvent(screen.getByText(macName), 'swipeableOpenStartDrag')
    const button = screen.getByRole('button', { name: `Delete ${macName}` })
    return act(async () => fireEvent(button, 'click', {}))
  }

  /** Performs one of the actions that `element` offers to screen readers. */
  performAction(element, actionName) {
    expect(element.props.accessibilityActions.map(({ name }) => name)).toContain(actionName)
    return act(async () =>
      fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
    )
  }

  /** Takes the `phase` and `points` of `TouchDispatcher.dispatchTouches`. */
  touchPad(phase, points) {
    const surface = screen.getByLabelText('Trackpad')
    return act(async () => this.touchDispatcher.dispatchTouches(surface, phase, points))
  }

  async tapPad(point = [150, 300]) {
    await this.touchPad('Start', { 0: point })
    await this.touchPad('End', { 0: point })
  }

  scanText(text) {
    return act(async () => this.services.camera.scanText(text))
  }

  acceptConnection(address) {
    return act(async () => this.services.macLink.acceptConnection(address))
  }

  setLinkState(state, failReason) {
    return act(async () => this.services.macLink.emitState({ state, failReason }))
  }

  receiveMessage(message) {
    return act(async () => this.services.macLink.emitMessage(message))
  }

  setAppState(state) {
    AppState.currentState = state
    return act(async () => this.appStateEvents.emit('change', state))
  }

  advanceTime(durationMs) {
    return act(() => jest.advanceTimersByTimeAsync(durationMs))
  }
}
