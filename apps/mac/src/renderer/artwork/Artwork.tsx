import type { ReactNode } from 'react'
import styles from './Artwork.module.css'

/** A decorative 320 × 160 drawing. It takes only the height that the view's content leaves free. */
export default function Artwork({ children }: { children: ReactNode }): ReactNode {
  return (
    <div className={styles.frame} aria-hidden>
      <svg className={styles.drawing} viewBox="0 0 320 160">
        {children}
      </svg>
    </div>
  )
}
