import { DEFAULT_EXTENSION_PORT } from '@tellpad/shared/fact-check'
import { useId, useState, type ReactNode, type SubmitEvent } from 'react'
import { MAX_PORT, MIN_PORT, parsePort } from '../port-number'
import styles from './PortForm.module.css'

interface Props {
  port: number
  onSave: (port: number) => void
}

export default function PortForm({ port, onSave }: Props): ReactNode {
  const [text, setText] = useState(String(port))
  const [isInvalid, setIsInvalid] = useState(false)
  const errorId = useId()

  function handleSubmit(event: SubmitEvent): void {
    event.preventDefault()
    const nextPort = parsePort(text)
    setIsInvalid(nextPort === null)
    if (nextPort === null) return
    setText(String(nextPort))
    onSave(nextPort)
  }

  function handleChange(nextText: string): void {
    setText(nextText)
    setIsInvalid(false)
  }

  return (
    <form className={styles.form} onSubmit={handleSubmit}>
      <label>
        Mac app port
        <input
          inputMode="numeric"
          autoComplete="off"
          placeholder={String(DEFAULT_EXTENSION_PORT)}
          value={text}
          aria-invalid={isInvalid}
          aria-errormessage={errorId}
          onChange={(event) => handleChange(event.target.value)}
        />
      </label>
      {text !== String(port) && <button>Save</button>}
      {isInvalid && (
        <p role="alert" id={errorId}>
          Enter a number from {MIN_PORT} to {MAX_PORT}.
        </p>
      )}
    </form>
  )
}
