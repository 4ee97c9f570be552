import { useLayoutEffect, useRef, type ReactNode, type SyntheticEvent } from 'react'
import styles from './Dialog.module.css'
import Headline from './Headline'

interface Props {
  title: string
  description: string
  /** Called on Escape. The dialog stays open until it is unmounted. */
  onCancel: () => void
  children: ReactNode
}

export default function Dialog({ title, description, onCancel, children }: Props): ReactNode {
  const dialogRef = useRef<HTMLDialogElement>(null)

  // Closing before React removes the element lets the browser restore the previous focus.
  useLayoutEffect(() => {
    const dialog = dialogRef.current
    dialog?.showModal()
    // No button has the focus, so a key meant for a text field cannot answer the dialog.
    dialog?.focus()
    return () => dialog?.close()
  }, [])

  function handleCancel(event: SyntheticEvent): void {
    event.preventDefault()
    onCancel()
  }

  return (
    <dialog
      ref={dialogRef}
      role="alertdialog"
      tabIndex={-1}
      className={styles.dialog}
      aria-label={title}
      aria-description={description}
      onCancel={handleCancel}
    >
      <Headline title={title}>{description}</Headline>
      {children}
    </dialog>
  )
}
