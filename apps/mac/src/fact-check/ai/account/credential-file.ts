import { rmSync } from 'node:fs'
import { join } from 'node:path'
import { z } from 'zod'
import { readJsonFile, writeJsonFile, type ReadResult } from '../../../storage/json-file'
import type { SecretCipher } from '../../../storage/secret-cipher'
import { SetupError } from './setup-error'

const chatGptTokensSchema = z.object({
  clientId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
  /** Unix time from which `accessToken` is replaced before use. */
  refreshAtMs: z.number(),
})

const modelChoiceSchema = z.object({ model: z.string(), models: z.array(z.string()) })

/** ChatGPT credentials have no `baseUrl`, so their tokens can only go to OpenAI. */
const credentialsSchema = z.discriminatedUnion('kind', [
  modelChoiceSchema.extend({
    kind: z.literal('apiKey'),
    apiKey: z.string(),
    baseUrl: z.string().nullable(),
  }),
  modelChoiceSchema.extend({
    kind: z.literal('chatGpt'),
    email: z.string().nullable(),
    tokens: chatGptTokensSchema,
  }),
])

/** `baseUrl` is encrypted with the key, so that an edit of the file cannot redirect the key. */
const fileSchema = z.object({ formatVersion: z.literal(1), encryptedCredentials: z.base64() })

export type ChatGptTokens = z.infer<typeof chatGptTokensSchema>
export type AiCredentials = z.infer<typeof credentialsSchema>

export class CredentialFile {
  private readonly filePath: string

  constructor(
    dataDirectory: string,
    private readonly cipher: SecretCipher,
  ) {
    this.filePath = join(dataDirectory, 'ai-credentials.json')
  }

  read(): ReadResult<AiCredentials> {
    const result = readJsonFile(this.filePath, fileSchema)
    if (result.status !== 'loaded') return result
    try {
      const encrypted = Buffer.from(result.content.encryptedCredentials, 'base64')
      const content = credentialsSchema.parse(JSON.parse(this.cipher.decryptString(encrypted)))
      return { status: 'loaded', content }
    } catch {
      return { status: 'unreadable' }
    }
  }

  write(credentials: AiCredentials): void {
    const encryptedCredentials = this.encryptCredentials(credentials).toString('base64')
    writeJsonFile(this.filePath, { formatVersion: 1, encryptedCredentials })
  }

  delete(): void {
    rmSync(this.filePath, { force: true })
  }

  private encryptCredentials(credentials: AiCredentials): Buffer {
    try {
      return this.cipher.encryptString(JSON.stringify(credentials))
    } catch {
      throw new SetupError('keychainUnavailable')
    }
  }
}
