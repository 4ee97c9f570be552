/** @jest-environment jsdom */
import { fireEvent, screen } from '@testing-library/react'
import { userEvent } from '@testing-library/user-event'
import { SAMPLE_APPROVAL_REQUEST } from '../../../../../dev/fakes/window-api'
import {
  changeState,
  clickButton,
  getViewText,
  rejectCommands,
  renderApp,
  getViewQueries,
} from '../test-support/render-app'

const PENDING = { extension: { approvalRequests: [SAMPLE_APPROVAL_REQUEST] } }
const SAFARI_REQUEST = { requestId: 'request-2', browserName: 'Safari', confirmationCode: '105577' }

function createAnswer(isApproved) {
  return { type: 'answerApproval', requestId: 'request-1', isApproved }
}

test.each(['Accessibility', 'AI', 'Browser extension', 'Settings'])(
  'a request and its code appear over %s',
  async (title) => {
    await changeState(await renderApp({}, new RegExp(`^${title}`)), PENDING)
    expect(screen.getByRole('alertdialog', { name: 'Connect Chrome?' }).textContent).toContain(
      '482913',
    )
  },
)

test.each([
  ['Approve', true],
  ['Deny', false],
])('%s answers the request', async (buttonName, isApproved) => {
  const api = await renderApp(PENDING, buttonName)
  expect(api.commands).toEqual([createAnswer(isApproved)])
})

test('cancelling the dialog denies the request', async () => {
  const api = await renderApp(PENDING)
  fireEvent(screen.getByRole('alertdialog'), new Event('cancel'))
  expect(api.commands).toEqual([createAnswer(false)])
})

test('keys typed as the request appears activate no button', async () => {
  const api = await renderApp()
  screen.getByRole('button', { name: 'Pair a phone' }).focus()
  await changeState(api, PENDING)
  await userEvent.keyboard(' {Enter}')
  expect(api.commands).toEqual([])
})

test('a double click approves only once', async () => {
  const api = await renderApp(PENDING)
  await userEvent.dblClick(screen.getByRole('button', { name: 'Approve' }))
  expect(api.commands).toEqual([createAnswer(true)])
})

test('several requests are shown one at a time, the oldest first', async () => {
  const api = await renderApp({
    extension: { approvalRequests: [SAMPLE_APPROVAL_REQUEST, SAFARI_REQUEST] },
  })
  expect(getViewText()).toContain('Connect Chrome?')
  await changeState(api, { extension: { approvalRequests: [SAFARI_REQUEST] } })
  expect(getViewText()).toMatch(/Connect Safari\?.*105577/)
})

test('a rejected answer is reported inside the dialog', async () => {
  rejectCommands(await renderApp(PENDING))
  await clickButton('Approve')
  expect(getViewQueries().getByRole('alert').textContent).toContain('wasn’t saved')
})
