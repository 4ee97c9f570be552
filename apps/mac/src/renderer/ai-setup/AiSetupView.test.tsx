/** @jest-environment jsdom */
import { act } from '@testing-library/react'
import { userEvent } from '@testing-library/user-event'
import { SAMPLE_KEY_ACCOUNT } from '../../../../../dev/fakes/window-api'
import {
  changeState,
  clickButton,
  fillField,
  getField,
  getFieldError,
  getViewText,
  getViewTitle,
  rejectCommands,
  renderApp,
  getViewQueries,
} from '../test-support/render-app'

const NO_ACCOUNT = { kind: 'none' }
const FIELD_LABELS = ['API key', 'Model', 'Base URL']
const TYPED_VALUES = ['sample-key', 'search-large', 'https://ai.example.com/v1']

function renderSetupView(factCheck = {}, ...buttonNames) {
  return renderApp({ factCheck: { account: NO_ACCOUNT, ...factCheck } }, /^AI/, ...buttonNames)
}

async function renderFilledKeyForm() {
  const api = await renderSetupView()
  await userEvent.click(getField('Your own key'))
  for (const [index, label] of FIELD_LABELS.entries()) await fillField(label, TYPED_VALUES[index])
  return api
}

/** Submits the form. As in the Mac app, the command stays pending until the attempt ends. */
async function startVerification(api) {
  let resolveCommand
  jest
    .spyOn(api, 'handleCommand')
    .mockReturnValueOnce(new Promise((resolve) => (resolveCommand = resolve)))
  await clickButton('Save key')
  await changeState(api, { factCheck: { account: NO_ACCOUNT, setup: { status: 'verifyingKey' } } })

  return async function endVerification(factCheck) {
    await changeState(api, { factCheck: { account: NO_ACCOUNT, ...factCheck } })
    await act(async () => resolveCommand())
  }
}

function createFailure(field) {
  return { status: 'failed', field, explanation: { title: 'It failed', nextStep: 'Fix it.' } }
}

function getFieldValues() {
  return FIELD_LABELS.map((label) => getField(label).value)
}

test('Check ahead is preselected, with its cost', async () => {
  await renderSetupView()
  expect(getField('Check ahead').checked).toBe(true)
  expect(getViewText()).toMatch(
    /four requests instead of one.*\$10 per 1,000 searches, plus tokens/,
  )
})

describe('ChatGPT', () => {
  test('states the required plan and the consent to automatic checks', async () => {
    await renderSetupView()
    expect(getViewText()).toMatch(/Plus or Pro.*You agree .* automatically/)
  })

  test('Continue with ChatGPT starts the sign-in', async () => {
    const api = await renderSetupView({}, 'Continue with ChatGPT')
    expect(api.commands).toEqual([{ type: 'signInWithChatGpt' }])
  })

  test('waiting for the browser can be cancelled', async () => {
    const api = await renderSetupView({ setup: { status: 'waitingForBrowser' } }, 'Cancel')
    expect(api.commands).toEqual([{ type: 'cancelAiSetup' }])
  })

  test('a failure that names no field is shown as an alert', async () => {
    await renderSetupView({ setup: createFailure(null) })
    expect(getViewQueries().getByRole('alert').textContent).toMatch(/It failed.*Fix it/)
  })
})

describe('API key', () => {
  test('Save key sends the fields as typed', async () => {
    const api = await renderFilledKeyForm()
    await clickButton('Save key')
    const [apiKey, model, baseUrl] = TYPED_VALUES
    expect(api.commands).toEqual([{ type: 'saveApiKey', apiKey, model, baseUrl }])
  })

  test('the key is masked', async () => {
    await renderFilledKeyForm()
    expect(getField('API key').type).toBe('password')
  })

  test('Get an OpenAI key opens the API keys page', async () => {
    const api = await renderFilledKeyForm()
    await clickButton('Get an OpenAI key')
    expect(api.commands).toEqual([{ type: 'openDestination', destination: 'openAiApiKeys' }])
  })

  test('a base URL changes the stated recipient', async () => {
    await renderFilledKeyForm()
    expect(getViewText()).toContain('To the service at your base URL')
  })

  test.each([
    ['apiKey', 'API key'],
    ['model', 'Model'],
    ['baseUrl', 'Base URL'],
  ])('a failure of %s marks and focuses only that field', async (field, label) => {
    const endVerification = await startVerification(await renderFilledKeyForm())
    await endVerification({ setup: createFailure(field) })
    expect(FIELD_LABELS.filter(getFieldError)).toEqual([label])
    expect(getFieldError(label)).toBe('It failed. Fix it.')
    expect(document.activeElement).toBe(getField(label))
  })

  test('editing a field clears the failure', async () => {
    const api = await renderFilledKeyForm()
    const endVerification = await startVerification(api)
    await endVerification({ setup: createFailure('apiKey') })
    await userEvent.keyboard('x')
    expect(api.commands.at(-1)).toEqual({ type: 'cancelAiSetup' })
  })

  test('a verified key opens the AI view', async () => {
    const endVerification = await startVerification(
      await renderSetupView({ account: SAMPLE_KEY_ACCOUNT }, 'Replace key'),
    )
    await endVerification({ account: SAMPLE_KEY_ACCOUNT })
    expect(getViewTitle()).toBe('AI')
  })

  test('a key verified after the user left does not change the view', async () => {
    const endVerification = await startVerification(await renderFilledKeyForm())
    await clickButton('Back')
    await endVerification({ account: SAMPLE_KEY_ACCOUNT })
    expect(getViewTitle()).toBe('Tellpad')
  })

  test('a replacement starts with no key, and the saved model and base URL', async () => {
    const endVerification = await startVerification(await renderFilledKeyForm())
    await endVerification({ account: { ...SAMPLE_KEY_ACCOUNT, baseUrl: 'https://saved.example' } })
    await clickButton('Replace key')
    expect(getFieldValues()).toEqual(['', 'gpt-5.4-mini', 'https://saved.example'])
  })
})

describe('typed text is kept', () => {
  test('after a failed verification', async () => {
    const endVerification = await startVerification(await renderFilledKeyForm())
    await endVerification({ setup: createFailure('apiKey') })
    expect(getFieldValues()).toEqual(TYPED_VALUES)
  })

  test('after a cancelled verification', async () => {
    const endVerification = await startVerification(await renderFilledKeyForm())
    await clickButton('Cancel')
    await endVerification({ setup: { status: 'idle' } })
    expect(getFieldValues()).toEqual(TYPED_VALUES)
  })

  test('after a rejected save', async () => {
    rejectCommands(await renderFilledKeyForm())
    await clickButton('Save key')
    expect(getFieldValues()).toEqual(TYPED_VALUES)
  })

  test('after a visit to another view', async () => {
    await renderFilledKeyForm()
    await clickButton('Back')
    await clickButton(/^AI/)
    expect(getFieldValues()).toEqual(TYPED_VALUES)
  })

  test('after a switch to ChatGPT and back', async () => {
    await renderFilledKeyForm()
    await userEvent.click(getField('ChatGPT'))
    await userEvent.click(getField('Your own key'))
    expect(getFieldValues()).toEqual(TYPED_VALUES)
  })
})
