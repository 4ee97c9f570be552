import { LoaderCircle } from 'lucide-react'
import type { ReactNode } from 'react'
import styles from './Progress.module.css'

/** A spinner beside the name of the work in progress. */
export default function Progress({ children }: { children: string }): ReactNode {
  return (
    <p role="status" className={styles.progress}>
      <LoaderCircle size={18} strokeWidth={2.5} className={styles.spinner} />
      {children}
    </p>
  )
}
