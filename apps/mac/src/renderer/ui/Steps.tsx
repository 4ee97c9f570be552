import type { ReactNode } from 'react'
import styles from './Steps.module.css'

/** Numbered instructions inside a `Card`. Each child is an `li`. */
export default function Steps({ children }: { children: ReactNode }): ReactNode {
  return <ol className={styles.steps}>{children}</ol>
}
