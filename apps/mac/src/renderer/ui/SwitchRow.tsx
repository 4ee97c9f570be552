import type { ReactNode } from 'react'
import rowStyles from './Row.module.css'
import RowContent, { type RowContentProps } from './RowContent'
import styles from './SwitchRow.module.css'

interface Props extends RowContentProps {
  detail: string
  isOn: boolean
  onChange: (isOn: boolean) => void
}

export default function SwitchRow({ isOn, onChange, ...content }: Props): ReactNode {
  return (
    <label className={rowStyles.row}>
      <RowContent {...content} />
      <input
        type="checkbox"
        role="switch"
        className={styles.switch}
        aria-label={content.title}
        aria-description={content.detail}
        checked={isOn}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  )
}
