/** @jest-environment jsdom */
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
} from '../test-support/render-app'

const CUSTOM_ACCOUNT = { ...SAMPLE_KEY_ACCOUNT, baseUrl: 'https://ai.example.com/v1', models: [] }

function renderAiView(factCheck = {}, ...buttonNames) {
  return renderApp({ factCheck }, /^AI/, ...buttonNames)
}

describe('account', () => {
  test.each([
    ['ChatGPT reader@example.com', {}],
    ['ChatGPT Signed in', { account: { kind: 'chatGpt', email: null, model: 'a', models: [] } }],
    ['OpenAI API key ending in 7Qx2', { account: SAMPLE_KEY_ACCOUNT }],
    ['ai.example.com API key ending in 7Qx2', { account: CUSTOM_ACCOUNT }],
  ])('is shown as "%s"', async (text, factCheck) => {
    await renderAiView(factCheck)
    expect(getViewText()).toContain(text)
  })

  test.each([
    ['OpenAI', {}],
    ['ai.example.com', { account: CUSTOM_ACCOUNT }],
  ])('names %s as the recipient of page text', async (recipient, factCheck) => {
    await renderAiView(factCheck)
    expect(getViewText()).toContain(`To ${recipient} Each checked paragraph and the page title`)
  })

  test.each([
    ['Sign out', {}],
    ['Remove key', { account: SAMPLE_KEY_ACCOUNT }],
    ['Remove', { account: { kind: 'unreadable' } }],
  ])('is removed by %s after a confirmation', async (label, factCheck) => {
    const api = await renderAiView(factCheck, `${label}…`, label)
    expect(api.commands).toEqual([{ type: 'removeAi' }])
  })

  test('is replaced by the setup view once removed', async () => {
    await changeState(await renderAiView(), { factCheck: { account: { kind: 'none' } } })
    expect(getViewTitle()).toBe('Choose an AI')
  })

  test.each([
    ['Change AI', {}],
    ['Replace key', { account: SAMPLE_KEY_ACCOUNT }],
    ['Set up again', { account: { kind: 'unreadable' } }],
  ])('is kept while %s opens the setup view', async (buttonName, factCheck) => {
    const api = await renderAiView(factCheck, buttonName)
    expect(getViewTitle()).toBe('Choose an AI')
    expect(api.commands).toEqual([])
  })

  test('that is unreadable can be read again', async () => {
    const api = await renderAiView({ account: { kind: 'unreadable' } }, 'Retry')
    expect(api.commands).toEqual([{ type: 'retryAiCredentials' }])
  })
})

describe('a failed change of AI', () => {
  const explanation = { title: 'It failed', nextStep: 'Fix it.' }
  const setup = { status: 'failed', field: 'apiKey', explanation }

  test('links back to the setup view', async () => {
    await renderAiView({ setup }, 'Return to setup')
    expect(getViewTitle()).toBe('Choose an AI')
  })

  test('can be dismissed', async () => {
    const api = await renderAiView({ setup }, 'Dismiss')
    expect(api.commands).toEqual([{ type: 'cancelAiSetup' }])
  })
})

describe('model', () => {
  test('is selected from the list', async () => {
    const api = await renderAiView()
    await userEvent.selectOptions(getField('Model'), 'gpt-5.6-luna')
    expect(api.commands).toEqual([{ type: 'selectModel', model: 'gpt-5.6-luna' }])
  })

  test('stays selected when the list omits it', async () => {
    await renderAiView({ account: { ...SAMPLE_KEY_ACCOUNT, model: 'unlisted' } })
    expect(getField('Model').value).toBe('unlisted')
  })

  test('is typed when the list is empty', async () => {
    const api = await renderAiView({ account: CUSTOM_ACCOUNT })
    await fillField('Model', ' search-large ')
    await userEvent.keyboard('{Enter}')
    expect(api.commands).toEqual([{ type: 'selectModel', model: 'search-large' }])
  })

  test('cannot be blank', async () => {
    const api = await renderAiView({ account: CUSTOM_ACCOUNT })
    await fillField('Model', ' ')
    await userEvent.keyboard('{Enter}')
    expect(getFieldError('Model')).toBe('Enter a model’s name.')
    expect(api.commands).toEqual([])
  })
})

describe('daily limit', () => {
  test('is shown with the usage', async () => {
    await renderAiView({ dailyLimit: 1500, requestCountToday: 40 })
    expect(getField('Daily limit').value).toBe('1,500')
    expect(getField('Checks today')).toMatchObject({ value: 40, max: 1500 })
  })

  test.each(['{Enter}', '{Tab}'])('is saved on %s', async (keys) => {
    const api = await renderAiView()
    await fillField('Daily limit', '1,000')
    await userEvent.keyboard(keys)
    expect(api.commands).toEqual([{ type: 'setDailyLimit', dailyLimit: 1000 }])
  })

  test('keeps invalid text and its error across views', async () => {
    const api = await renderAiView()
    await fillField('Daily limit', '9,000')
    await clickButton('Back')
    await clickButton(/^AI/)
    expect(getField('Daily limit').value).toBe('9,000')
    expect(getFieldError('Daily limit')).toContain('from 1 to 5,000')
    expect(api.commands).toEqual([])
  })

  test('keeps the text when the save is rejected', async () => {
    rejectCommands(await renderAiView())
    await fillField('Daily limit', '50')
    await userEvent.keyboard('{Enter}')
    expect(getField('Daily limit').value).toBe('50')
  })
})

test('Check ahead can be turned on', async () => {
  const api = await renderAiView({ checkAhead: false })
  await userEvent.click(getField('Check ahead'))
  expect(api.commands).toEqual([{ type: 'setCheckAhead', isEnabled: true }])
})

test.each([
  ['noPhone', 'Open Tellpad on your phone'],
  ['alertsOff', 'Turn on Fact alerts'],
])('the pause reason %s is explained', async (pauseReason, nextStep) => {
  await renderAiView({ pauseReason })
  expect(getViewText()).toContain('Checks paused')
  expect(getViewText()).toContain(nextStep)
})
