import type { Explanation } from '@tellpad/shared/fact-check'
import { CircleAlert, Info } from 'lucide-react'
import type { ReactNode } from 'react'
import styles from './Notice.module.css'

interface Props extends Explanation {
  tone: 'error' | 'info'
  /** Link buttons that carry out `nextStep`. */
  children?: ReactNode
}

export default function Notice({ tone, title, nextStep, children }: Props): ReactNode {
  const Icon = tone === 'error' ? CircleAlert : Info
  return (
    <div className={styles.notice} data-tone={tone} role={tone === 'error' ? 'alert' : 'status'}>
      <Icon size={20} className={styles.icon} />
      <div>
        <p className={styles.title}>{title}</p>
        <p className={styles.nextStep}>{nextStep}</p>
        <div className={styles.actions}>{children}</div>
      </div>
    </div>
  )
}
