import { dailyLimitSchema, MAX_DAILY_LIMIT } from '../../fact-check/commands'
import type { ParsedSetting } from '../commands/SettingField'
import { formatCount } from '../format-count'

/** Digits, optionally grouped in thousands: "1000", "1,000", "1.000", "1 000" or "1'000". */
const WHOLE_NUMBER_PATTERN = /^(\d+|[1-9]\d{0,2}([,. '’]\d{3})+)$/

export function parseDailyLimit(text: string): ParsedSetting {
  // NFKC converts full-width digits and no-break spaces to ASCII.
  const numberText = text.normalize('NFKC').trim()
  const dailyLimit = Number(numberText.replace(/\D/g, ''))
  if (WHOLE_NUMBER_PATTERN.test(numberText) && dailyLimitSchema.safeParse(dailyLimit).success) {
    return { command: { type: 'setDailyLimit', dailyLimit } }
  }
  return { error: `Enter a whole number from 1 to ${formatCount(MAX_DAILY_LIMIT)}.` }
}
