import { spawn } from 'node:child_process'
import { createInterface } from 'node:readline'

/** The first page load in a fresh clone also bundles the dependencies. */
export const PREVIEW_TIMEOUT_MS = 240_000

/** Runs what `npm run dev` runs, and resolves once it has printed its address. */
export async function startPreviewProcess() {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/preview/server/main.ts'], {
    env: { ...process.env, NODE_ENV: 'development' },
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  for await (const line of createInterface({ input: child.stdout })) {
    const url = /http:\S+/.exec(line)?.[0]
    if (url) return { url, stop: () => child.kill('SIGINT') }
  }
  throw new Error('The preview exited before it printed its address')
}
