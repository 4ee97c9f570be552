import type { ReactElement } from 'react'

interface Props {
  label: string
  isChecked: boolean
  onChange: (isChecked: boolean) => void
}

export default function Checkbox({ label, isChecked, onChange }: Props): ReactElement {
  return (
    <label>
      {label}
      <input type="checkbox" checked={isChecked} onChange={() => onChange(!isChecked)} />
    </label>
  )
}
