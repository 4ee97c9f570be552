import type { LucideIcon } from 'lucide-react'
import { useId, type ReactNode } from 'react'
import styles from './SwitchRow.module.css'

/** Lets a long hostname wrap after a dot. */
function addWordBreaks(text: string): ReactNode {
  return text.split(/(?<=\.)/).flatMap((part, index) => [part, <wbr key={index} />])
}

interface Props {
  icon: LucideIcon
  title: string
  description: string
  isOn: boolean
  onChange: (isOn: boolean) => void
}

export default function SwitchRow({
  icon: Icon,
  title,
  description,
  isOn,
  onChange,
}: Props): ReactNode {
  const descriptionId = useId()
  return (
    <label className={styles.row}>
      <Icon size={20} aria-hidden />
      <span>
        <span className={styles.title}>{addWordBreaks(title)}</span>
        <span className={styles.description} id={descriptionId}>
          {description}
        </span>
      </span>
      <input
        className={styles.switch}
        type="checkbox"
        role="switch"
        aria-label={title}
        aria-describedby={descriptionId}
        checked={isOn}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  )
}
