import type { ComponentProps, ReactNode } from 'react'

/** A Mac cursor, 32 × 48, with its tip at the origin. */
export default function Cursor(pathProps: ComponentProps<'path'>): ReactNode {
  return <path d="M0 0v41l10-9 7 16 9-4-7-15 13-1z" strokeLinejoin="round" {...pathProps} />
}
