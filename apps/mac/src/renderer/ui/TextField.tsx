import { useId, type ComponentProps, type ReactNode } from 'react'
import styles from './Field.module.css'

export interface TextFieldProps extends ComponentProps<'input'> {
  label: string
  /** Shown at the end of the label's line. */
  accessory?: ReactNode
  error: string | null
}

export default function TextField({
  label,
  accessory,
  error,
  ...inputProps
}: TextFieldProps): ReactNode {
  const inputId = useId()
  const errorId = useId()
  return (
    <div className={styles.field}>
      <div className={styles.labelLine}>
        <label htmlFor={inputId} className={styles.label}>
          {label}
        </label>
        {accessory}
      </div>
      <input
        id={inputId}
        className={styles.control}
        autoComplete="off"
        spellCheck={false}
        aria-invalid={error !== null}
        aria-describedby={error ? errorId : undefined}
        {...inputProps}
      />
      {error && (
        <p id={errorId} role="alert" className={styles.error}>
          {error}
        </p>
      )}
    </div>
  )
}
