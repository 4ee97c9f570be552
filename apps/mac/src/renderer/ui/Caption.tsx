import type { ReactNode } from 'react'
import styles from './Caption.module.css'

export default function Caption({ children }: { children: ReactNode }): ReactNode {
  return <p className={styles.caption}>{children}</p>
}
