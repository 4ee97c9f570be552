import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { getServerUrl, startViteServer } from '../../browser/vite-server'
import { startSampleMac } from '../../mac/sample-mac'
import { serveSockets } from './sockets'

const PREFERRED_PORT = 5173

const dataDirectory = mkdtempSync(join(tmpdir(), 'tellpad-preview-'))
process.on('exit', () => rmSync(dataDirectory, { recursive: true }))
// By default, a signal ends the process without an `exit` event.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit())

const mac = await startSampleMac(dataDirectory)
// A short delay makes the checking state visible.
mac.aiServer.setOptions({ delayMs: 800 })

const viteServer = await startViteServer(
  fileURLToPath(new URL('..', import.meta.url)),
  PREFERRED_PORT,
)
serveSockets(viteServer, mac)
console.log(`Tellpad preview: ${getServerUrl(viteServer)}`)
