import { act, render, screen, within } from '@testing-library/react'
import { userEvent } from '@testing-library/user-event'
import { createWindowState, FakeWindowApi } from '../../../../../dev/fakes/window-api'
import App from '../App'

// jsdom has no modal dialogs.
HTMLDialogElement.prototype.showModal = function () {
  this.open = true
}
HTMLDialogElement.prototype.close = function () {
  this.open = false
}

/** Renders the window of a fully set up Mac with `changes`, then clicks each of `buttonNames`. */
export async function renderApp(changes = {}, ...buttonNames) {
  const api = new FakeWindowApi(createWindowState(changes))
  await act(async () => render(<App api={api} />))
  for (const name of buttonNames) await clickButton(name)
  return api
}

export function changeState(api, changes) {
  return act(async () => api.setState(createWindowState(changes)))
}

export function rejectCommands(api) {
  api.handleCommand = () => Promise.reject(new Error('ENOSPC'))
}

/** Queries the open dialog if there is one, and otherwise the visible view. */
export function getViewQueries() {
  return within(getActiveContainer())
}

export function getViewText() {
  return getActiveContainer().textContent
}

export function getViewTitle() {
  return screen.getByRole('main').getAttribute('aria-label')
}

export function clickButton(name) {
  return userEvent.click(getViewQueries().getByRole('button', { name }))
}

export function getField(label) {
  return getViewQueries().getByLabelText(label)
}

export function getFieldError(label) {
  const errorId = getField(label).getAttribute('aria-describedby')
  return errorId && document.getElementById(errorId).textContent
}

export async function fillField(label, text) {
  await userEvent.clear(getField(label))
  await userEvent.paste(text)
}

function getActiveContainer() {
  return screen.queryByRole('alertdialog') ?? screen.getByRole('main')
}
