import type { ReactNode } from 'react'
import styles from './CardBody.module.css'

/** A padded stack inside a `Card`, for content other than rows. */
export default function CardBody({ children }: { children: ReactNode }): ReactNode {
  return <div className={styles.body}>{children}</div>
}
