import { formatPairingCode } from '@tellpad/shared/protocol'
import type { FailReason } from '../../../apps/mobile/src/services/link/types'
import { createSamplePayload, type SampleMacOptions } from '../../fakes/paired-mac'
import type { FakePhoneServices } from '../../fakes/phone-services'
import type { PhoneDriver } from './phone-driver'

type Step = (phone: PhoneDriver) => Promise<unknown>

export interface Scenario {
  macs?: SampleMacOptions[]
  steps: Step[]
}

const STUDIO = { name: 'Studio MacBook Air', connectedDaysAgo: 1 }
const LIVING_ROOM = { id: 'living-room', name: 'Living room Mac mini', connectedDaysAgo: 3 }
const OFFICE = { id: 'office', name: 'Office iMac' }
const LONG_NAME = {
  id: 'long-name',
  name: 'Third-floor editing suite MacBook Pro (16-inch, shared loaner 2)',
  connectedDaysAgo: 62,
}
const ALL_MACS = [STUDIO, LIVING_ROOM, OFFICE, LONG_NAME]

const launchApp: Step = (phone) => phone.launchApp()
const acceptConnection: Step = (phone) => phone.acceptConnection()
const pressButton =
  (name: string): Step =>
  (phone) =>
    phone.pressButton(name)
const scanText =
  (text: string): Step =>
  (phone) =>
    phone.scanText(text)
const swipeLeft =
  (text: string): Step =>
  (phone) =>
    phone.swipeLeft(text)
const failLink =
  (failReason: FailReason): Step =>
  (phone) =>
    phone.setLinkState({ state: 'failed', failReason })
/** `change` runs in the page, so it can use nothing but its parameter. */
const changeFakes =
  (change: (services: FakePhoneServices) => unknown): Step =>
  (phone) =>
    phone.services.evaluate(change)

const openScan = [launchApp, pressButton('Pair with Mac')]
const openSettings = [launchApp, pressButton('Settings')]
const openTrackpad = [launchApp, acceptConnection, pressButton('Got it')]
const openMenu: Step[] = [...openTrackpad, (phone) => phone.holdMenuCorner()]
const openPairedMacs = [launchApp, pressButton('Paired Macs')]
const deleteStudio = [swipeLeft(STUDIO.name), pressButton(`Delete ${STUDIO.name}`)]
const waitForRowToClose: Step = (phone) =>
  phone.page.getByRole('button', { name: `Delete ${STUDIO.name}` }).waitFor({ state: 'hidden' })

const createUnpairedScenario = (...steps: Step[]): Scenario => ({ steps })
const createPairedScenario = (...steps: Step[]): Scenario => ({ macs: [STUDIO], steps })

export const SCENARIOS: Record<string, Scenario> = {
  'welcome-first-run': createUnpairedScenario(launchApp),
  'welcome-after-delete': createPairedScenario(
    ...openPairedMacs,
    ...deleteStudio,
    pressButton('Back'),
  ),
  'welcome-unreadable-record': createUnpairedScenario(
    changeFakes((fakes) => fakes.keyValueStorage.setString('mac/damaged', '{')),
    launchApp,
  ),

  'scan-asking': createUnpairedScenario(
    changeFakes((fakes) => fakes.camera.setPermission('prompting')),
    ...openScan,
  ),
  'scan-live': createUnpairedScenario(...openScan),
  'scan-invalid': createUnpairedScenario(...openScan, scanText('https://example.org')),
  'scan-newer-version': createUnpairedScenario(
    ...openScan,
    scanText('{"v":2,"id":"a","secret":"b"}'),
  ),
  'scan-denied': createUnpairedScenario(
    changeFakes((fakes) => fakes.camera.setPermission('denied')),
    ...openScan,
  ),
  'scan-no-camera': createUnpairedScenario(
    changeFakes((fakes) => fakes.camera.setAvailable(false)),
    ...openScan,
  ),
  'scan-save-failed': createUnpairedScenario(
    changeFakes((fakes) => fakes.secretStorage.failingMethods.add('writeSecret')),
    ...openScan,
    scanText(formatPairingCode(createSamplePayload())),
  ),

  'connecting-finding': createPairedScenario(launchApp),
  'connecting-handshaking': createPairedScenario(launchApp, (phone) =>
    phone.setLinkState({ state: 'handshaking' }),
  ),
  'connecting-cancelled': createPairedScenario(launchApp, pressButton('Cancel')),
  'connecting-wifi': createPairedScenario(launchApp, failLink('wifi')),
  'connecting-not-found': createPairedScenario(launchApp, failLink('notFound')),
  'connecting-auth-rejected': createPairedScenario(launchApp, failLink('authRejected')),
  'connecting-network-denied': createPairedScenario(launchApp, failLink('localNetworkDenied')),
  'connecting-version-mismatch': createPairedScenario(launchApp, failLink('versionMismatch')),
  'connecting-secret-missing': createPairedScenario(
    changeFakes((fakes) => fakes.secretStorage.secrets.clear()),
    launchApp,
  ),
  'connecting-long-name': { macs: [LONG_NAME], steps: [launchApp, failLink('notFound')] },

  'trackpad-introduction': createPairedScenario(launchApp, acceptConnection),
  'trackpad-green': createPairedScenario(...openTrackpad),
  'trackpad-amber': createPairedScenario(...openTrackpad, (phone) =>
    phone.setLinkState({ state: 'reconnecting' }),
  ),
  'trackpad-red': createPairedScenario(...openTrackpad, failLink('notFound')),
  'trackpad-no-guides': createPairedScenario(
    ...openSettings,
    (phone) => phone.page.getByRole('switch', { name: 'Zone guides' }).click(),
    pressButton('Back'),
    acceptConnection,
    pressButton('Got it'),
  ),
  'trackpad-accessibility': createPairedScenario(
    ...openTrackpad,
    changeFakes((fakes) => fakes.macLink.emitMessage({ t: 'status', accessibility: false })),
  ),
  'trackpad-menu': createPairedScenario(...openMenu),

  settings: createPairedScenario(...openSettings, acceptConnection),
  'settings-save-failed': createPairedScenario(
    ...openSettings,
    changeFakes((fakes) => fakes.keyValueStorage.failingMethods.add('setString')),
    (phone) => phone.page.getByRole('radio', { name: 'Strong' }).click(),
  ),

  'paired-macs-list': { macs: ALL_MACS, steps: [...openPairedMacs, acceptConnection] },
  'paired-macs-swipe': {
    macs: ALL_MACS,
    steps: [...openPairedMacs, acceptConnection, swipeLeft(LIVING_ROOM.name)],
  },
  'paired-macs-confirm': {
    macs: ALL_MACS,
    steps: [...openPairedMacs, acceptConnection, ...deleteStudio, waitForRowToClose],
  },
  'paired-macs-delete-failed': createPairedScenario(
    changeFakes((fakes) => fakes.secretStorage.failingMethods.add('deleteSecret')),
    ...openPairedMacs,
    ...deleteStudio,
  ),
  'paired-macs-unreadable-record': createPairedScenario(
    changeFakes((fakes) => fakes.keyValueStorage.setString('mac/damaged', '{')),
    ...openPairedMacs,
  ),
  'paired-macs-empty': createPairedScenario(...openPairedMacs, ...deleteStudio),

  'haptic-preview': createUnpairedScenario(launchApp, pressButton('Try haptics')),
  'haptic-preview-playing': createUnpairedScenario(
    launchApp,
    pressButton('Try haptics'),
    pressButton('False'),
  ),
  'haptic-preview-click-off': createPairedScenario(
    ...openSettings,
    (phone) => phone.page.getByRole('radio', { name: 'Off' }).click(),
    pressButton('Try haptics'),
  ),
}
