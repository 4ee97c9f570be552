import type { ReactNode } from 'react'
import type { FactCheckState } from '../../fact-check/types'
import VerdictArtwork from '../artwork/VerdictArtwork'
import { formatUsage } from '../format-count'
import Headline from '../ui/Headline'
import styles from './UsageHeadline.module.css'

export default function UsageHeadline({ factCheck }: { factCheck: FactCheckState }): ReactNode {
  const { dailyLimit, requestCountToday, pauseReason } = factCheck
  return (
    <Headline
      isCompact
      artwork={<VerdictArtwork />}
      eyebrow={pauseReason ? 'Checks paused' : 'Fact alerts'}
      title={formatUsage(factCheck)}
    >
      <meter
        className={styles.meter}
        aria-label="Checks today"
        value={requestCountToday}
        max={dailyLimit}
        data-full={requestCountToday >= dailyLimit}
      />
    </Headline>
  )
}
