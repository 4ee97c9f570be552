import type { ReactNode } from 'react'
import Eyebrow from './Eyebrow'
import styles from './Headline.module.css'

interface Props {
  eyebrow?: string
  title: string
  children: ReactNode
}

/** A view's main message. A screen reader announces each change. */
export default function Headline({ eyebrow, title, children }: Props): ReactNode {
  return (
    <div className={styles.headline} aria-live="polite">
      {eyebrow && <Eyebrow>{eyebrow}</Eyebrow>}
      <h2 className={styles.title}>{title}</h2>
      <div className={styles.text}>{children}</div>
    </div>
  )
}
