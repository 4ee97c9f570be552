import { execFileSync } from 'node:child_process'

const LEFT_ARROW_KEY = '\u001b[D'

/** Types `input` into the stand-in, and returns the commands that it reports. */
function typeKeys(input) {
  const args = ['--import', 'tsx', 'dev/mac/main.ts']
  const output = execFileSync(process.execPath, args, { input, encoding: 'utf8' })
  return output.split('\n').filter((line) => line.startsWith('>'))
}

test('each key before the quit key runs its command', () => {
  expect(typeKeys('fXqs')).toEqual(['> false verdict', '> stop the server'])
})

test('an arrow key runs no command', () => {
  expect(typeKeys(LEFT_ARROW_KEY)).toEqual([])
})
