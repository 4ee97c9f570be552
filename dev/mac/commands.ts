import { macMessageSchema } from '@tellpad/shared/protocol'
import { z } from 'zod'
import {
  DEFAULT_TRACKPAD_SETTINGS,
  type TrackpadSettings,
} from '../../apps/mac/src/gestures/trackpad-settings'
import type { MacStandIn } from './mac-stand-in'

const settingNames = Object.keys(DEFAULT_TRACKPAD_SETTINGS) as (keyof TrackpadSettings)[]

/** Accepts any subset of the settings, each with the type of its default. */
const settingsSchema = z
  .strictObject(
    Object.fromEntries(
      settingNames.map((name) => {
        const typeName = typeof DEFAULT_TRACKPAD_SETTINGS[name]
        return [
          name,
          z.custom((value) => typeof value === typeName, `Expected a ${typeName}`).optional(),
        ]
      }),
    ),
  )
  .extend({
    secondaryClickCorner: z.enum(['off', 'left', 'right']).optional(),
    threeFingerHorizontalSwipe: z.enum(['off', 'pages', 'spaces']).optional(),
  })

export const commandSchema = z.discriminatedUnion('command', [
  z.object({ command: z.literal('sendMessage'), message: macMessageSchema }),
  z.object({ command: z.literal('setSettings'), settings: settingsSchema }),
  z.object({ command: z.literal(['stopServer', 'startServer', 'rotateSecret']) }),
])

export type Command = z.infer<typeof commandSchema>

/** Calls `printPayload` after a command that starts the server or changes the pairing code. */
export async function executeCommand(
  standIn: MacStandIn,
  command: Command,
  printPayload: () => void,
): Promise<void> {
  switch (command.command) {
    case 'sendMessage':
      return standIn.sendMessage(command.message)
    case 'setSettings':
      return standIn.setSettings(command.settings)
    case 'stopServer':
      return standIn.stopServer()
    case 'startServer':
      await standIn.startServer()
      return printPayload()
    case 'rotateSecret':
      standIn.rotateSecret()
      return printPayload()
  }
}
