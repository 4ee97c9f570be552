import { ChevronsUpDown } from 'lucide-react'
import { useId, type ReactNode } from 'react'
import styles from './Field.module.css'

interface Props {
  label: string
  options: string[]
  value: string
  onChange: (value: string) => void
}

export default function SelectField({ label, options, value, onChange }: Props): ReactNode {
  const selectId = useId()
  return (
    <div className={styles.field}>
      <label htmlFor={selectId} className={styles.label}>
        {label}
      </label>
      <select
        id={selectId}
        className={styles.control}
        value={value}
        onChange={(event) => onChange(event.target.value)}
      >
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
      <ChevronsUpDown size={16} className={styles.selectIcon} />
    </div>
  )
}
