import { shouldShowAtLaunch, shouldShowOnChange, shouldStayOpenOnBlur } from './window-visibility'

const UNPAIRED = { pairing: { status: 'ready', hasPairedPhone: false } }
const PAIRING_ERROR = { pairing: { status: 'error', errorCode: 'secretUnreadable' } }

/** Without arguments, the state of a Mac whose setup is complete. */
function createState({ requestIds = [], setupStatus = 'idle', ...fields } = {}) {
  const approvalRequests = requestIds.map((requestId) => ({ requestId }))
  return {
    pairing: { status: 'ready', hasPairedPhone: true },
    isAccessibilityGranted: true,
    factCheck: { setup: { status: setupStatus }, extension: { approvalRequests } },
    ...fields,
  }
}

test.each([
  ['opens before a phone has paired', UNPAIRED, true],
  ['opens on a pairing error', PAIRING_ERROR, true],
  ['stays closed once a phone has paired', {}, false],
])('at launch the window %s', (_case, fields, expectedResult) => {
  expect(shouldShowAtLaunch(createState(fields))).toBe(expectedResult)
})

test.each([
  ['opens for a new pairing error', {}, PAIRING_ERROR, true],
  ['does not reopen for the same error', PAIRING_ERROR, PAIRING_ERROR, false],
  ['opens for a new approval request', { requestIds: ['a'] }, { requestIds: ['b'] }, true],
  [
    'does not reopen for the same request',
    { requestIds: ['a', 'b'] },
    { requestIds: ['b'] },
    false,
  ],
])('the window %s', (_case, previousFields, fields, expectedResult) => {
  expect(shouldShowOnChange(createState(previousFields), createState(fields))).toBe(expectedResult)
})

test.each([
  ['stays open before a phone has paired', UNPAIRED, true],
  ['stays open until Accessibility is granted', { isAccessibilityGranted: false }, true],
  ['stays open during an approval', { requestIds: ['a'] }, true],
  ['stays open during a sign-in', { setupStatus: 'waitingForBrowser' }, true],
  ['otherwise closes', {}, false],
])('on blur the window %s', (_case, fields, expectedResult) => {
  expect(shouldStayOpenOnBlur(createState(fields))).toBe(expectedResult)
})
