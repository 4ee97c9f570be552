import type { Explanation } from '@tellpad/shared/fact-check'
import { X } from 'lucide-react'
import type { ReactNode } from 'react'
import IconButton from './IconButton'
import styles from './Toast.module.css'

interface Props {
  explanation: Explanation
  onDismiss: () => void
}

/** An error that floats above the view until it is dismissed. */
export default function Toast({ explanation, onDismiss }: Props): ReactNode {
  return (
    <div className={styles.toast} role="alert">
      <p className={styles.text}>
        <strong className={styles.title}>{explanation.title}</strong> {explanation.nextStep}
      </p>
      <IconButton icon={X} label="Dismiss" onClick={onDismiss} />
    </div>
  )
}
