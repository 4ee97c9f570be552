import { statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { z } from 'zod'
import { createTemporaryDirectory } from '../../../../dev/test-support/temporary-directory'
import { readJsonFile, writeJsonFile } from './json-file'

const schema = z.object({ formatVersion: z.literal(1), name: z.string() })
const content = { formatVersion: 1, name: 'Zoë’s 💻' }

test('written content is read back, in a directory that did not exist', () => {
  const filePath = join(createTemporaryDirectory(), 'new', 'data.json')
  writeJsonFile(filePath, content)
  expect(readJsonFile(filePath, schema)).toEqual({ status: 'loaded', content })
})

test('only the owner can read a written file', () => {
  const filePath = join(createTemporaryDirectory(), 'data.json')
  writeJsonFile(filePath, content)
  expect(statSync(filePath).mode & 0o777).toBe(0o600)
})

test('an absent file is missing', () => {
  expect(readJsonFile(join(createTemporaryDirectory(), 'data.json'), schema).status).toBe('missing')
})

test('an I/O error is unreadable, not missing', () => {
  expect(readJsonFile(createTemporaryDirectory(), schema).status).toBe('unreadable')
})

test.each(['', '{"formatVersion":1,"na', '{"formatVersion":2,"name":"a"}'])(
  'the content %p is unreadable',
  (text) => {
    const filePath = join(createTemporaryDirectory(), 'data.json')
    writeFileSync(filePath, text)
    expect(readJsonFile(filePath, schema).status).toBe('unreadable')
  },
)
