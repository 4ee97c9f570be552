import type { ReactNode } from 'react'
import type { PopupCommand } from '../messages'
import ConnectionArtwork from './ConnectionArtwork'
import styles from './StatusPanel.module.css'
import type { StatusSummary } from './status-summary'

interface Props {
  summary: StatusSummary
  onCommand: (command: PopupCommand) => void
}

export default function StatusPanel({ summary, onCommand }: Props): ReactNode {
  const { badge, title, nextStep, confirmationCode, action } = summary
  return (
    <section className={styles.panel} role="status">
      {confirmationCode ? (
        <div className={styles.code}>{confirmationCode}</div>
      ) : (
        <ConnectionArtwork tone={badge.tone} />
      )}
      <h2>{title}</h2>
      <p>{nextStep}</p>
      {action && (
        <button className={styles.action} onClick={() => onCommand(action.command)}>
          {action.label}
        </button>
      )}
    </section>
  )
}
