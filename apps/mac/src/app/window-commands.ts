import { z } from 'zod'
import { factCheckCommandSchema } from '../fact-check/commands'

/** The renderer names a destination, never a URL or a path. */
const destinationSchema = z.enum([
  'localNetworkSettings',
  'trackpadSettings',
  'chatGptUsage',
  'openAiApiKeys',
  'chromeExtensionDirectory',
  'safariExtensionDirectory',
])

/** What the menu bar window can ask of the main process. */
export const windowCommandSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('setPairingCodeVisible'), isVisible: z.boolean() }),
  z.object({ type: z.literal('retryPairing') }),
  z.object({ type: z.literal('resetPairing') }),
  /** Shows the system prompt and opens the Accessibility pane. */
  z.object({ type: z.literal('requestAccessibility') }),
  z.object({ type: z.literal('setAlwaysTapToClick'), isEnabled: z.boolean() }),
  z.object({ type: z.literal('setLaunchAtLogin'), isEnabled: z.boolean() }),
  z.object({ type: z.literal('openDestination'), destination: destinationSchema }),
  z.object({ type: z.literal('closeWindow') }),
  z.object({ type: z.literal('relaunch') }),
  z.object({ type: z.literal('quit') }),
  ...factCheckCommandSchema.options,
])

export type Destination = z.infer<typeof destinationSchema>
export type WindowCommand = z.infer<typeof windowCommandSchema>
