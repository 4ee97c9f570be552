import { randomUUID } from 'node:crypto'
import { z } from 'zod'
import { createDataFile } from '../../../storage/data-file'

const registrationSchema = z.object({
  formatVersion: z.literal(1),
  hostId: z.string(),
  clientId: z.string().nullable(),
})

/** How OpenAI identifies this installation. It holds no secret, and outlives a sign-out. */
export interface Registration {
  hostId: string
  /** The id that OpenAI issued at the previous sign-in, or null if one has to be registered. */
  clientId: string | null
  /** Also saves `hostId`. Throws on failure. */
  saveClientId(clientId: string | null): void
}

export function loadRegistration(dataDirectory: string): Registration {
  const file = createDataFile(dataDirectory, 'chatgpt-registration.json', registrationSchema)
  const result = file.read()
  const stored = result.status === 'loaded' ? result.content : null
  const hostId = stored?.hostId ?? `urn:uuid:${randomUUID()}`
  return {
    hostId,
    clientId: stored?.clientId ?? null,
    saveClientId: (clientId) => file.write({ formatVersion: 1, hostId, clientId }),
  }
}
