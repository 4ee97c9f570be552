import fc from 'fast-check'
import { formatPairingCode, parsePairingCode } from './pairing-code'

const payload = {
  v: 1,
  id: '3f2b8c1e-5d4a-4e7b-9c60-1a2b3c4d5e6f',
  name: 'Studio Mac',
  svc: 'Studio Mac',
  port: 47820,
  secret: Buffer.alloc(32, 7).toString('base64'),
}

const parseWith = (overrides) => parsePairingCode(JSON.stringify({ ...payload, ...overrides }))

test('a code with every field is valid', () => {
  expect(parseWith({})).toEqual({ outcome: 'valid', payload })
})

test('unknown fields are ignored', () => {
  expect(parseWith({ colour: 'silver' }).payload).toEqual(payload)
})

test('a byte order mark and surrounding white space are ignored', () => {
  expect(parsePairingCode(`\uFEFF ${JSON.stringify(payload)}\r\n`).payload).toEqual(payload)
})

test.each(Object.keys(payload))('a code without %s is invalid', (field) => {
  expect(parseWith({ [field]: undefined }).outcome).toBe('invalid')
})

test.each([
  ['a 31-byte secret', { secret: Buffer.alloc(31).toString('base64') }],
  ['a secret with a character outside base64', { secret: `!${payload.secret}` }],
  ['port 0', { port: 0 }],
  ['port 65536', { port: 65_536 }],
  ['version 0', { v: 0 }],
])('a code with %s is invalid', (_description, overrides) => {
  expect(parseWith(overrides).outcome).toBe('invalid')
})

test('a code from a later version is reported as such', () => {
  expect(parseWith({ v: 2 }).outcome).toBe('newerVersion')
})

test('unrelated JSON with a version field is invalid', () => {
  expect(parsePairingCode('{"v":2,"ticket":"A17"}').outcome).toBe('invalid')
})

test('an IPv4 host is kept', () => {
  expect(parseWith({ host: '192.0.2.7' }).payload.host).toBe('192.0.2.7')
})

test.each(['example.com', '::1', '999.1.1.1', 7, null])('the host %p is ignored', (host) => {
  expect(parseWith({ host })).toEqual({ outcome: 'valid', payload })
})

test('a long name is cut to 64 whole characters', () => {
  expect(parseWith({ name: '💻'.repeat(70) }).payload.name).toBe('💻'.repeat(64))
})

test('a name with emoji survives as ASCII text', () => {
  const name = 'Zoë’s 맥북 💻'
  const code = formatPairingCode({ ...payload, name })
  expect(code).toMatch(/^[ -~]+$/)
  expect(parsePairingCode(code).payload.name).toBe(name)
})

test('arbitrary text is invalid', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), (text) => {
      expect(parsePairingCode(text).outcome).toBe('invalid')
    }),
    { seed: 1 },
  )
})
