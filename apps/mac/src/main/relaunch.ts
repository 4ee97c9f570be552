import { app } from 'electron'

const RELAUNCH_ARGUMENT = '--relaunched'

export function relaunchApp(): void {
  app.relaunch({ args: [...process.argv.slice(1), RELAUNCH_ARGUMENT] })
  app.quit()
}

export function wasRelaunched(): boolean {
  return process.argv.includes(RELAUNCH_ARGUMENT)
}
