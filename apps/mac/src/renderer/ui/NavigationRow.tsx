import { ChevronRight } from 'lucide-react'
import type { ReactNode } from 'react'
import styles from './Row.module.css'
import RowContent, { type RowContentProps } from './RowContent'

interface Props extends RowContentProps {
  /** Replaces the chevron. */
  actionLabel?: string
  onClick: () => void
}

export default function NavigationRow({ actionLabel, onClick, ...content }: Props): ReactNode {
  return (
    <button type="button" className={styles.row} onClick={onClick}>
      <RowContent {...content} />{' '}
      {actionLabel ? (
        <span className={styles.actionLabel}>{actionLabel}</span>
      ) : (
        <ChevronRight size={16} className={styles.chevron} />
      )}
    </button>
  )
}
