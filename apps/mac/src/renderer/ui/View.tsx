import { ChevronLeft } from 'lucide-react'
import { useEffect, useRef, type ReactNode } from 'react'
import Logo from '../artwork/Logo'
import IconButton from './IconButton'
import styles from './View.module.css'

interface Props {
  title: string
  /** Without it, the header shows the logo instead of a Back button. */
  onBack?: () => void
  headerAction?: ReactNode
  footer?: ReactNode
  children: ReactNode
}

/** Content that scrolls between a fixed header and footer. */
export default function View({ title, onBack, headerAction, footer, children }: Props): ReactNode {
  const titleRef = useRef<HTMLHeadingElement>(null)
  const contentRef = useRef<HTMLDivElement>(null)

  // `Activity` runs this again each time the view becomes visible.
  useEffect(() => {
    titleRef.current?.focus({ preventScroll: true })
    if (contentRef.current) contentRef.current.scrollTop = 0
  }, [])

  return (
    <main className={styles.view} aria-label={title}>
      <header className={styles.header}>
        {onBack ? <IconButton icon={ChevronLeft} label="Back" onClick={onBack} /> : <Logo />}
        <h1 ref={titleRef} tabIndex={-1} className={styles.title}>
          {title}
        </h1>
        {headerAction}
      </header>
      <div ref={contentRef} className={styles.content}>
        {children}
      </div>
      {footer && <footer className={styles.footer}>{footer}</footer>}
    </main>
  )
}
