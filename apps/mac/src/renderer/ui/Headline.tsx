import type { ReactNode } from 'react'
import Eyebrow from './Eyebrow'
import styles from './Headline.module.css'

interface Props {
  /** Drawn above the title, in the height that the rest of the view leaves free. */
  artwork?: ReactNode
  /** Draws `artwork` beside the title instead. A `Notice` below the headline has the same effect. */
  isCompact?: boolean
  eyebrow?: string
  title: string
  children: ReactNode
}

/** A view's main message. A screen reader announces each change. */
export default function Headline({
  artwork,
  isCompact,
  eyebrow,
  title,
  children,
}: Props): ReactNode {
  return (
    <div className={styles.headline} data-compact={isCompact} aria-live="polite">
      {artwork}
      <div className={styles.heading}>
        {eyebrow && <Eyebrow>{eyebrow}</Eyebrow>}
        <h2 className={styles.title}>{title}</h2>
      </div>
      <div className={styles.text}>{children}</div>
    </div>
  )
}
