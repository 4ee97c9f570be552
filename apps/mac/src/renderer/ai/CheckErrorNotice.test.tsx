/** @jest-environment jsdom */
import { checkErrorExplanations } from '@tellpad/shared/fact-check'
import { clickButton, getViewTitle, renderApp, getViewQueries } from '../test-support/render-app'

function getAlertText() {
  return getViewQueries().getByRole('alert').textContent
}

test.each([
  ['invalidKey', 'Enter a new key', 'Choose an AI'],
  ['noCredit', 'Use another account', 'Choose an AI'],
  ['signInExpired', 'Sign in again', 'Choose an AI'],
  ['planNotEligible', 'Use another account', 'Choose an AI'],
  ['modelUnavailable', 'Choose a model', 'AI'],
  ['searchUnavailable', 'Choose a model', 'AI'],
  ['refused', 'Choose a model', 'AI'],
  ['invalidResponse', 'Choose a model', 'AI'],
  ['dailyLimitReached', 'Raise the limit', 'AI'],
])('%s offers "%s", which opens "%s"', async (lastError, buttonName, viewTitle) => {
  await renderApp({ factCheck: { lastError } })
  expect(getAlertText()).toContain(checkErrorExplanations[lastError].title)
  await clickButton(buttonName)
  expect(getViewTitle()).toBe(viewTitle)
})

test('planLimitReached opens the ChatGPT usage page', async () => {
  const api = await renderApp({ factCheck: { lastError: 'planLimitReached' } }, 'See ChatGPT usage')
  expect(api.commands).toEqual([{ type: 'openDestination', destination: 'chatGptUsage' }])
})

test.each(['rateLimited', 'timeout', 'offline', 'serviceError'])(
  '%s has a next step and no button',
  async (lastError) => {
    await renderApp({ factCheck: { lastError } })
    const { title, nextStep } = checkErrorExplanations[lastError]
    expect(getAlertText()).toBe(title + nextStep)
  },
)

test.each(Object.keys(checkErrorExplanations))(
  '%s does not direct the user to the window that shows it',
  async (lastError) => {
    await renderApp({ factCheck: { lastError } })
    expect(getAlertText()).not.toContain('AI settings')
  },
)

test('the AI view shows the error without a button that opens the AI view', async () => {
  await renderApp({ factCheck: { lastError: 'modelUnavailable' } }, /^AI/)
  expect(getAlertText()).toContain('That model isn’t available')
  expect(getViewQueries().queryByRole('button', { name: 'Choose a model' })).toBeNull()
})
