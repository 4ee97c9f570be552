import { z } from 'zod'
import { createDataFile, type DataFile } from '../../storage/data-file'

const MS_PER_MINUTE = 60_000

const usageSchema = z.object({
  formatVersion: z.literal(1),
  date: z.iso.date(),
  requestCount: z.int().min(0),
})

type Usage = z.infer<typeof usageSchema>

/** Returns today's date in the Mac's time zone, as YYYY-MM-DD. */
function getLocalDate(): string {
  const offsetMs = new Date().getTimezoneOffset() * MS_PER_MINUTE
  return new Date(Date.now() - offsetMs).toISOString().slice(0, 'YYYY-MM-DD'.length)
}

/** Counts today's AI requests, across restarts. */
export class DailyUsage {
  private readonly file: DataFile<Usage>
  private usage: Usage | null = null

  constructor(
    dataDirectory: string,
    private readonly getDailyLimit: () => number,
  ) {
    this.file = createDataFile(dataDirectory, 'fact-check-usage.json', usageSchema)
    const result = this.file.read()
    if (result.status === 'loaded') this.usage = result.content
    // The stored count is unknown, so today's limit counts as reached.
    if (result.status === 'unreadable') this.setRequestCount(getDailyLimit())
  }

  getRequestCount(): number {
    return this.usage?.date === getLocalDate() ? this.usage.requestCount : 0
  }

  isLimitReached(): boolean {
    return this.getRequestCount() >= this.getDailyLimit()
  }

  /** Returns a function that takes the request out of the count again. */
  countRequest(): () => void {
    const date = getLocalDate()
    this.setRequestCount(this.getRequestCount() + 1)
    return () => {
      if (date === getLocalDate()) this.setRequestCount(this.getRequestCount() - 1)
    }
  }

  private setRequestCount(requestCount: number): void {
    this.usage = { formatVersion: 1, date: getLocalDate(), requestCount }
    try {
      this.file.write(this.usage)
    } catch {
      // The count in memory still enforces the limit, and the next request writes it again.
    }
  }
}
