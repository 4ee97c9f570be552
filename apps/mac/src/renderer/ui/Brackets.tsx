import type { ReactNode } from 'react'
import styles from './Brackets.module.css'

/** Draws corner brackets around `children`. */
export default function Brackets({ children }: { children: ReactNode }): ReactNode {
  return <div className={styles.brackets}>{children}</div>
}
