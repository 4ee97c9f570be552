import { createHash } from 'node:crypto'
import { z } from 'zod'
import { createDataFile, type DataFile } from '../../storage/data-file'

const approvalsSchema = z.object({
  formatVersion: z.literal(1),
  tokenHashes: z.array(z.hash('sha256')),
})

/** A token is long and random, so its hash needs no salt and no constant-time comparison. */
function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex')
}

/** The extension tokens that the user has approved. An unreadable file approves none. */
export class ApprovedTokens {
  private readonly file: DataFile<z.infer<typeof approvalsSchema>>
  private tokenHashes: string[]

  constructor(dataDirectory: string) {
    this.file = createDataFile(dataDirectory, 'approved-extensions.json', approvalsSchema)
    const result = this.file.read()
    this.tokenHashes = result.status === 'loaded' ? result.content.tokenHashes : []
  }

  get size(): number {
    return this.tokenHashes.length
  }

  has(token: string): boolean {
    return this.tokenHashes.includes(hashToken(token))
  }

  add(token: string): void {
    this.saveHashes([...this.tokenHashes, hashToken(token)])
  }

  clear(): void {
    this.saveHashes([])
  }

  private saveHashes(tokenHashes: string[]): void {
    this.file.write({ formatVersion: 1, tokenHashes })
    this.tokenHashes = tokenHashes
  }
}
