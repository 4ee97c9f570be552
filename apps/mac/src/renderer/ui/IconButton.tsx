import type { LucideIcon } from 'lucide-react'
import type { ReactNode } from 'react'
import styles from './IconButton.module.css'

interface Props {
  icon: LucideIcon
  label: string
  onClick: () => void
}

export default function IconButton({ icon: Icon, label, onClick }: Props): ReactNode {
  return (
    <button
      type="button"
      className={styles.button}
      aria-label={label}
      title={label}
      onClick={onClick}
    >
      <Icon size={20} />
    </button>
  )
}
