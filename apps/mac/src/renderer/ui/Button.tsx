import type { LucideIcon } from 'lucide-react'
import type { ComponentProps, ReactNode } from 'react'
import styles from './Button.module.css'

export interface ButtonProps extends ComponentProps<'button'> {
  variant: 'primary' | 'secondary' | 'danger' | 'link' | 'dangerLink'
  icon?: LucideIcon
}

export default function Button({
  variant,
  icon: Icon,
  children,
  ...buttonProps
}: ButtonProps): ReactNode {
  return (
    <button type="button" className={styles.button} data-variant={variant} {...buttonProps}>
      {Icon && <Icon size={16} strokeWidth={2.25} />}
      {children}
    </button>
  )
}
