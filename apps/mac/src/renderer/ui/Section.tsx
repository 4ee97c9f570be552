import type { ReactNode } from 'react'
import Caption from './Caption'
import Card from './Card'
import Eyebrow from './Eyebrow'
import styles from './Section.module.css'

interface Props {
  title: string
  footnote?: string
  children: ReactNode
}

/** A titled `Card`. */
export default function Section({ title, footnote, children }: Props): ReactNode {
  return (
    <section className={styles.section} aria-label={title}>
      <h2>
        <Eyebrow>{title}</Eyebrow>
      </h2>
      <Card>{children}</Card>
      {footnote && <Caption>{footnote}</Caption>}
    </section>
  )
}
