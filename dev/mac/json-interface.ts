import { createInterface } from 'node:readline'
import { z } from 'zod'
import { commandSchema, executeCommand } from './commands'
import type { MacStandIn } from './mac-stand-in'

function printEvent(event: object): void {
  process.stdout.write(`${JSON.stringify(event)}\n`)
}

/** Speaks JSON lines until standard input closes. A line that fails is reported on standard error. */
export async function runJsonInterface(standIn: MacStandIn): Promise<void> {
  const printPayload = (): void => printEvent({ event: 'listening', payload: standIn.getPayload() })
  standIn.onAction((action) => printEvent({ event: 'input', action }))
  printPayload()

  for await (const line of createInterface({ input: process.stdin })) {
    const json = line.trim()
    if (json === '') continue
    try {
      await executeCommand(standIn, commandSchema.parse(JSON.parse(json)), printPayload)
    } catch (error) {
      const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error)
      console.error(`Command ${json} failed: ${reason}`)
    }
  }
}
