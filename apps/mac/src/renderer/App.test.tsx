/** @jest-environment jsdom */
import { act, render, screen } from '@testing-library/react'
import { userEvent } from '@testing-library/user-event'
import { createWindowState, FakeWindowApi } from '../../../../dev/fakes/window-api'
import App from './App'
import {
  changeState,
  clickButton,
  getField,
  getViewText,
  getViewTitle,
  rejectCommands,
  renderApp,
} from './test-support/render-app'

async function renderWithStateReply(getState) {
  const api = Object.assign(new FakeWindowApi(createWindowState()), { getState })
  await act(async () => render(<App api={api} />))
  return api
}

describe('state', () => {
  test('a late reply to getState does not overwrite a change', async () => {
    let resolveState
    const api = await renderWithStateReply(() => new Promise((resolve) => (resolveState = resolve)))
    await changeState(api, { phones: [] })
    await act(async () => resolveState(createWindowState()))
    expect(getViewText()).toContain('Waiting for your phone')
  })

  test('a rejected getState shows a next step', async () => {
    await renderWithStateReply(() => Promise.reject(new Error('no handler')))
    expect(getViewText()).toContain('Quit Tellpad, then open it again.')
  })
})

describe('navigation', () => {
  test.each(['Accessibility', 'AI', 'Browser extension', 'Settings'])(
    '%s opens from Home and returns to it',
    async (title) => {
      await renderApp({}, new RegExp(`^${title}`))
      expect(getViewTitle()).toBe(title)
      await clickButton('Back')
      expect(getViewTitle()).toBe('Tellpad')
    },
  )

  test('a view opened with the keyboard moves the focus to its title', async () => {
    await renderApp()
    await userEvent.keyboard('{Tab}{Enter}')
    expect(document.activeElement).toBe(screen.getByRole('heading', { name: 'Settings' }))
  })
})

describe('a rejected command', () => {
  let api

  beforeEach(async () => {
    api = await renderApp({}, 'Settings')
    rejectCommands(api)
    await userEvent.click(getField('Launch at login'))
  })

  test('is reported with a next step', () => {
    expect(screen.getByRole('alert').textContent).toMatch(/wasn’t saved.*free disk space/)
  })

  test('leaves its control unchanged', () => {
    expect(getField('Launch at login').checked).toBe(false)
  })

  test('can be dismissed', async () => {
    await userEvent.click(screen.getByRole('button', { name: 'Dismiss' }))
    expect(screen.queryByRole('alert')).toBeNull()
  })

  test('is no longer reported once a retry succeeds', async () => {
    api.handleCommand = () => Promise.resolve()
    await userEvent.click(getField('Launch at login'))
    expect(screen.queryByRole('alert')).toBeNull()
  })

  test('that opens a destination says how to get there instead', async () => {
    await clickButton('Change')
    expect(screen.getByRole('alert').textContent).toContain('Go to System Settings › Trackpad.')
  })
})
