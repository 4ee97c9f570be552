/** @jest-environment jsdom */
import { act, fireEvent, render, screen } from '@testing-library/react'
import { userEvent } from '@testing-library/user-event'
import { createWindowState, FakeWindowApi } from '../../../../dev/fakes/window-api'
import App from './App'
import {
  changeState,
  clickButton,
  fillField,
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
    expect(getViewText()).toContain('Press ⌘Q')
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

describe('Escape', () => {
  test('closes the window', async () => {
    const api = await renderApp()
    await userEvent.keyboard('{Escape}')
    expect(api.commands).toEqual([{ type: 'closeWindow' }])
  })

  test('is left to an open dialog', async () => {
    const api = await renderApp({}, 'Settings', 'Reset pairing…')
    await userEvent.keyboard('{Escape}')
    expect(api.commands).toEqual([])
  })

  test('is left to an input method that is composing text', async () => {
    const api = await renderApp()
    fireEvent.keyDown(document.body, { key: 'Escape', isComposing: true })
    expect(api.commands).toEqual([])
  })

  test('discards unsaved text in a setting first', async () => {
    const api = await renderApp({}, /^AI/)
    await fillField('Daily limit', '5000')
    await userEvent.keyboard('{Escape}')
    expect(getField('Daily limit').value).toBe('200')
    expect(api.commands).toEqual([])
  })
})

describe('a rejected command', () => {
  let api

  beforeEach(async () => {
    api = await renderApp({}, 'Settings')
    rejectCommands(api)
    await userEvent.click(getField('Launch at login'))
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
})

describe('the next step after a rejection', () => {
  test.each([
    ['Launch at login', 'Login Items'],
    ['Always tap to click on the phone', 'free disk space'],
  ])('of "%s" mentions %s', async (label, expectedText) => {
    rejectCommands(await renderApp({}, 'Settings'))
    await userEvent.click(getField(label))
    expect(screen.getByRole('alert').textContent).toContain(expectedText)
  })

  test('of a command that saves a secret mentions the keychain', async () => {
    rejectCommands(await renderApp({}, 'Settings', 'Reset pairing…'))
    await clickButton('Reset pairing')
    expect(screen.getByRole('alert').textContent).toContain('keychain')
  })
})
