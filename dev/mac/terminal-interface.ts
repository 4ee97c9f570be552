import { randomUUID } from 'node:crypto'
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

function printPairingCode(standIn: MacStandIn): void {
  const payload = standIn.getPayload()
  console.log(renderUnicodeCompact(formatPairingCode(payload), { border: 2 }))
  console.log(`${payload.name} is listening on ${payload.host}:${payload.port}\n`)
  for (const [key, [label]] of Object.entries(KEY_BINDINGS)) console.log(`  ${key}  ${label}`)
  console.log('  q  quit\n')
}

/** Prints the QR code and each action, and takes single-key commands until a quit key. */
export async function runTerminalInterface(standIn: MacStandIn): Promise<void> {
  standIn.onAction((action) => console.log(JSON.stringify(action)))
  printPairingCode(standIn)
  if (process.stdin.isTTY) process.stdin.setRawMode(true)

  for await (const keys of process.stdin.setEncoding('utf8') as AsyncIterable<string>) {
    for (const key of keys.toLowerCase()) {
      if (QUIT_KEYS.includes(key)) return
      const binding = KEY_BINDINGS[key]
      if (!binding) continue
      const [label, createCommand] = binding
      console.log(`> ${label}`)
      await executeCommand(standIn, createCommand(), () => printPairingCode(standIn))
    }
  }
}
