import { parseArguments } from './arguments'
import { runJsonInterface } from './json-interface'
import { startMacStandIn } from './mac-stand-in'
import { runTerminalInterface } from './terminal-interface'

try {
  const { json: useJson, ...options } = parseArguments(process.argv.slice(2))
  const standIn = await startMacStandIn(options)
  await (useJson ? runJsonInterface(standIn) : runTerminalInterface(standIn))
  await standIn.stopServer()
} catch (error) {
  console.error((error as Error).message)
  console.error('Usage: npm run -s dev:mac -- [--json] [--host A] [--port N] [--secret BASE64]')
  process.exit(1)
}
