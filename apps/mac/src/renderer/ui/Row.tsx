import type { ReactNode } from 'react'
import styles from './Row.module.css'
import RowContent, { type RowContentProps } from './RowContent'

interface Props extends RowContentProps {
  action?: ReactNode
}

export default function Row({ action, ...content }: Props): ReactNode {
  return (
    <div className={styles.row}>
      <RowContent {...content} />
      {action}
    </div>
  )
}
