import type { ReactNode } from 'react'
import styles from './CardActions.module.css'

/** A `Card`'s last line, which holds link buttons. */
export default function CardActions({ children }: { children: ReactNode }): ReactNode {
  return <div className={styles.actions}>{children}</div>
}
