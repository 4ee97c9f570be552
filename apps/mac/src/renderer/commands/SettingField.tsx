import { useState, type KeyboardEvent, type ReactNode } from 'react'
import type { WindowCommand } from '../../app/window-commands'
import TextField, { type TextFieldProps } from '../ui/TextField'
import { useSendCommand } from './useSendCommand'

export type ParsedSetting = { command: WindowCommand } | { error: string }

interface Props extends Pick<TextFieldProps, 'label' | 'accessory' | 'inputMode'> {
  savedText: string
  parseText: (text: string) => ParsedSetting
}

/** Saves on Enter or on losing the focus, and keeps text that it cannot save until Escape. */
export default function SettingField({ savedText, parseText, ...fieldProps }: Props): ReactNode {
  const sendCommand = useSendCommand()
  const [draft, setDraft] = useState<string | null>(null)
  const [error, setError] = useState<string | null>(null)

  function changeDraft(text: string | null): void {
    setDraft(text)
    setError(null)
  }

  async function saveDraft(): Promise<void> {
    if (draft === null) return
    const parsed = parseText(draft)
    if ('error' in parsed) {
      setError(parsed.error)
    } else if (await sendCommand(parsed.command)) {
      setDraft((latestDraft) => (latestDraft === draft ? null : latestDraft))
    }
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Enter') void saveDraft()
    if (event.key === 'Escape' && draft !== null) {
      event.preventDefault()
      changeDraft(null)
    }
  }

  return (
    <TextField
      {...fieldProps}
      value={draft ?? savedText}
      error={error}
      onChange={(event) => changeDraft(event.target.value)}
      onBlur={() => void saveDraft()}
      onKeyDown={handleKeyDown}
    />
  )
}
