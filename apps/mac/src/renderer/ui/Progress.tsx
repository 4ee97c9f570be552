import { LoaderCircle } from 'lucide-react'
import type { ReactNode } from 'react'
import Button from './Button'
import styles from './Progress.module.css'

interface Props {
  label: string
  onCancel: () => void
}

/** Replaces a button while its work is in progress. */
export default function Progress({ label, onCancel }: Props): ReactNode {
  return (
    <div className={styles.progress}>
      <LoaderCircle size={20} className={styles.spinner} />
      <p role="status" className={styles.label}>
        {label}
      </p>
      <Button variant="link" onClick={onCancel}>
        Cancel
      </Button>
    </div>
  )
}
