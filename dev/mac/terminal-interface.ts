import { randomUUID } from 'node:crypto'
import { on } from 'node:events'
import { emitKeypressEvents } from 'node:readline'
import { styleText } from 'node:util'
import { formatPairingCode, type MacMessage, type VerdictLevel } from '@tellpad/shared/protocol'
import { renderUnicodeCompact } from 'uqr'
import { executeCommand, type Command } from './commands'
import type { MacStandIn } from './mac-stand-in'

/** q, Control-C and Control-D. Raw mode turns off the terminal's own handling of the last two. */
const QUIT_KEYS = ['q', '\u0003', '\u0004']

const createMessageCommand = (message: MacMessage): Command => ({ command: 'sendMessage', message })
const createVerdictCommand = (level: VerdictLevel): Command =>
  createMessageCommand({ t: 'verdict', level, claimId: randomUUID() })

const KEY_BINDINGS: Record<string, [label: string, createCommand: () => Command]> = {
  f: ['false verdict', () => createVerdictCommand('false')],
  u: ['uncertain verdict', () => createVerdictCommand('uncertain')],
  t: ['true verdict', () => createVerdictCommand('true')],
  c: ['click haptic', () => createMessageCommand({ t: 'haptic', kind: 'click' })],
  g: ['gesture haptic', () => createMessageCommand({ t: 'haptic', kind: 'gesture' })],
  d: ['deny accessibility', () => createMessageCommand({ t: 'status', accessibility: false })],
  a: ['allow accessibility', () => createMessageCommand({ t: 'status', accessibility: true })],
  x: ['stop the server', () => ({ command: 'stopServer' })],
  s: ['start the server', () => ({ command: 'startServer' })],
  r: ['rotate the secret', () => ({ command: 'rotateSecret' })],
}

/** Sets both colours, because a light terminal theme would invert the code. */
function printQrCode(text: string): void {
  for (const line of renderUnicodeCompact(text, { border: 2 }).split('\n')) {
    console.log(styleText(['whiteBright', 'bgBlack'], line))
  }
}

/** The code comes last, so that a short terminal scrolls the keys away first. */
function printPairingCode(standIn: MacStandIn): void {
  const payload = standIn.getPayload()
  for (const [key, [label]] of Object.entries(KEY_BINDINGS)) console.log(`  ${key}  ${label}`)
  console.log('  q  quit\n')
  console.log(`${payload.name} is listening on ${payload.host}:${payload.port}`)
  printQrCode(formatPairingCode(payload))
}

/** Prints the QR code and each action, and takes single-key commands until a quit key. */
export async function runTerminalInterface(standIn: MacStandIn): Promise<void> {
  standIn.onAction((action) => console.log(JSON.stringify(action)))
  printPairingCode(standIn)
  if (process.stdin.isTTY) process.stdin.setRawMode(true)
  emitKeypressEvents(process.stdin)

  for await (const [character] of on(process.stdin, 'keypress', { close: ['end'] })) {
    // An arrow key or another escape sequence has no character.
    const key = (character as string | undefined)?.toLowerCase() ?? ''
    if (QUIT_KEYS.includes(key)) break
    const binding = KEY_BINDINGS[key]
    if (!binding) continue
    const [label, createCommand] = binding
    console.log(`> ${label}`)
    await executeCommand(standIn, createCommand(), () => printPairingCode(standIn))
  }
  process.stdin.destroy()
}
