import { createMove, setUpDriver } from './test-support/driver-fixture'

const { recorder, performActions } = setUpDriver()

const getReports = () => recorder.getCalls('IOPMAssertionDeclareUserActivity')

test('creating the driver does not wake the display', () => {
  expect(getReports()).toEqual([])
})

test('a burst of actions declares local user activity once', () => {
  performActions(createMove(1, 0), createMove(1, 0), createMove(1, 0))

  expect(getReports()).toEqual([{ name: 'Tellpad input', userType: 0, id: 0 }])
})

test('a later action renews the assertion that macOS returned', () => {
  performActions(createMove(1, 0))
  jest.advanceTimersByTime(2_000)
  performActions(createMove(1, 0))

  expect(getReports().map(({ id }) => id)).toEqual([0, 7])
})
