import type { ReactNode } from 'react'
import styles from './Row.module.css'

export interface RowContentProps {
  icon: ReactNode
  title: string
  detail: ReactNode
}

/** The icon and the text that every kind of row starts with. */
export default function RowContent({ icon, title, detail }: RowContentProps): ReactNode {
  return (
    <>
      <span className={styles.icon}>{icon}</span>
      <span className={styles.text}>
        <span className={styles.title}>{title}</span>{' '}
        <span className={styles.detail}>{detail}</span>
      </span>
    </>
  )
}
