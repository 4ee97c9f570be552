import type { WindowState } from './window-state'

/** The window opens at launch until a phone has paired, and whenever pairing cannot start. */
export function shouldShowAtLaunch({ pairing }: WindowState): boolean {
  return pairing.status !== 'ready' || !pairing.hasPairedPhone
}

/** True if `state` has a pairing error or an extension approval request that `previous` lacks. */
export function shouldShowOnChange(previous: WindowState, state: WindowState): boolean {
  const hasNewError = state.pairing.status === 'error' && previous.pairing.status !== 'error'
  const previousIds = getApprovalRequestIds(previous)
  return hasNewError || getApprovalRequestIds(state).some((id) => !previousIds.includes(id))
}

/**
 * True while the user needs both the window and something that takes its focus: a system prompt or
 * System Settings during setup, the extension's popup, or the sign-in page.
 */
export function shouldStayOpenOnBlur(state: WindowState): boolean {
  return (
    shouldShowAtLaunch(state) ||
    !state.isAccessibilityGranted ||
    getApprovalRequestIds(state).length > 0 ||
    state.factCheck.setup.status === 'waitingForBrowser'
  )
}

function getApprovalRequestIds(state: WindowState): string[] {
  return state.factCheck.extension.approvalRequests.map(({ requestId }) => requestId)
}
