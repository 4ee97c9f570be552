import { chromium, type Browser, type LaunchOptions } from 'playwright-core'
import which from 'which'

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
]

function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS
  for (const command of commands) {
    const executablePath = which.sync(command, { nothrow: true })
    if (executablePath) return executablePath
  }
  throw new Error(
    `Chromium not found (tried ${commands.join(', ')}). Install it or set CHROMIUM_PATH.`,
  )
}

/** Every `*.test` host resolves to loopback and no other name resolves, so traffic stays local. */
export function getChromiumOptions(extraArguments: string[] = []): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--host-resolver-rules=MAP *.test 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      '--no-proxy-server',
      ...extraArguments,
    ],
  }
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch(getChromiumOptions())
}
