import { DEFAULT_EXTENSION_PORT } from '@tellpad/shared/fact-check'
import { parsePort } from './port-number'

test.each(['50123', ' 50123\n', '50,123', '50 123', '５０１２３'])('accepts %j', (text) => {
  expect(parsePort(text)).toBe(50_123)
})

test.each(['80', '65536', '5012.3', '0x1234', '5e4', 'port'])('refuses %j', (text) => {
  expect(parsePort(text)).toBeNull()
})

test('blank text means the default port', () => {
  expect(parsePort(' ')).toBe(DEFAULT_EXTENSION_PORT)
})
