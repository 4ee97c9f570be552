import { parseDailyLimit } from './parse-daily-limit'

test.each([
  ['1', 1],
  [' 50 ', 50],
  ['050', 50],
  ['1,000', 1000],
  ['1.000', 1000],
  ['1 000', 1000],
  ['1\u202f000', 1000],
  ['1’000', 1000],
  ['２００', 200],
  ['5,000', 5000],
])('%j is the limit %d', (text, dailyLimit) => {
  expect(parseDailyLimit(text)).toEqual({ command: { type: 'setDailyLimit', dailyLimit } })
})

test.each([
  '',
  ' ',
  '0',
  '-5',
  '5001',
  '1.5',
  '1,5',
  '0.500',
  '10,00',
  '1e3',
  '0x10',
  '2k',
  'lots',
  '99999999999999999999',
])('%j is refused with the accepted range', (text) => {
  expect(parseDailyLimit(text)).toEqual({ error: 'Enter a whole number from 1 to 5,000.' })
})
