import { screen } from '@testing-library/react-native'
import { CLICK_PATTERNS, VERDICT_PATTERNS } from '../services/haptics/patterns'
import { AppDriver } from '../test-support/app-driver'

jest.useFakeTimers()

let app
beforeEach(async () => {
  app = new AppDriver()
  await app.launchApp({})
  await app.pressButton('Settings')
})

test('Click plays the chosen strength', async () => {
  await app.pressControl('radio', 'Light')
  await app.pressButton('Try haptics')
  app.playedPatterns.length = 0
  await app.pressButton('Click')
  expect(app.playedPatterns).toEqual([CLICK_PATTERNS.light])
})

test('Click says so when its strength is off', async () => {
  await app.pressControl('radio', 'Off')
  await app.pressButton('Try haptics')
  expect(screen.getByRole('button', { name: 'Click', disabled: true })).toHaveTextContent(
    /Turned off in Settings/,
  )
})

test('a fact alert plays on every press, even with fact alerts off', async () => {
  await app.pressControl('switch', 'Fact alerts')
  await app.pressButton('Try haptics')
  await app.pressButton('False')
  await app.pressButton('False')
  expect(app.playedPatterns).toEqual([VERDICT_PATTERNS.false, VERDICT_PATTERNS.false])
})
