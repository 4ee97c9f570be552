import { parseApiKey, parseBaseUrl } from './form-input'

const OPENAI_BASE_URL = 'https://api.openai.com/v1'

describe('parseApiKey', () => {
  test.each([
    'sk-abc_123',
    '  sk-abc_123\r\n',
    'sk-abc\n_123',
    'sk-abc _123',
    '\u200bsk-abc_123\u00a0',
    '"sk-abc_123"',
    '“sk-abc_123”',
    'Bearer sk-abc_123',
    '"Authorization: bearer sk-abc_123"',
    'OPENAI_API_KEY=sk-abc_123',
    "export OPENAI_API_KEY = 'sk-abc_123';",
    '"apiKey": "sk-abc_123",',
  ])('extracts the key from %j', (input) => {
    expect(parseApiKey(input)).toBe('sk-abc_123')
  })

  test('keeps the padding of a base64 key', () => {
    expect(parseApiKey('c2VjcmV0IGtleQ==')).toBe('c2VjcmV0IGtleQ==')
  })

  test.each([
    ['spaces', '  ', 'keyMissing'],
    ['an empty assignment', 'OPENAI_API_KEY=""', 'keyMissing'],
    ['a masked key', 'sk-••••abcd', 'keyMalformed'],
    ['a pasted document', 'word '.repeat(100_000), 'keyMalformed'],
  ])('refuses %s', (_name, input, code) => {
    expect(() => parseApiKey(input)).toThrow(code)
  })
})

describe('parseBaseUrl', () => {
  test.each([
    ' https://ai.example.org/v1/ ',
    'ai.example.org/v1',
    'HTTPS://AI.example.org/v1',
    '"https://ai.example.org/v1/responses"',
    'https://ai.example.org/v1/responses/',
    'https://ai.example.org/v1/chat/completions',
  ])('normalizes %j', (input) => {
    expect(parseBaseUrl(input, OPENAI_BASE_URL)).toBe('https://ai.example.org/v1')
  })

  test.each(['localhost:8080/v1', '127.0.0.1:8080', '[::1]:8080/v1'])(
    'uses http for the loopback address %s',
    (input) => {
      expect(parseBaseUrl(input, OPENAI_BASE_URL)).toBe(`http://${input}`)
    },
  )

  test.each(['', ' ', 'api.openai.com', 'https://api.openai.com/v1/responses'])(
    'reads %j as OpenAI',
    (input) => {
      expect(parseBaseUrl(input, OPENAI_BASE_URL)).toBeNull()
    },
  )

  test.each([
    ['http://ai.example.org/v1', 'urlInsecure'],
    ['http://192.0.2.1/v1', 'urlInsecure'],
    ['http://127.0.0.1.example.org/v1', 'urlInsecure'],
    ['ftp://ai.example.org/v1', 'urlMalformed'],
    ['https://user:password@ai.example.org/v1', 'urlMalformed'],
    ['https://ai.example.org/v1?key=1', 'urlMalformed'],
    ['my AI service', 'urlMalformed'],
  ])('refuses %s as %s', (input, code) => {
    expect(() => parseBaseUrl(input, OPENAI_BASE_URL)).toThrow(code)
  })
})
