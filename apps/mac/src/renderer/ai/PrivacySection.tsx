import { EyeOff, Send, Smartphone } from 'lucide-react'
import type { ReactNode } from 'react'
import Row from '../ui/Row'
import Section from '../ui/Section'

export default function PrivacySection({ recipient }: { recipient: string }): ReactNode {
  return (
    <Section
      title="What is sent"
      footnote="Verdicts come from an AI and can be wrong. Check the sources."
    >
      <Row
        icon={<Send />}
        title={`To ${recipient}`}
        detail="Each checked paragraph and the page title, from sites you turn on, while a connected phone has fact alerts on"
      />
      <Row icon={<Smartphone />} title="To your phone" detail="Only the verdict, never the text" />
      <Row
        icon={<EyeOff />}
        title="To no one"
        detail="Page addresses, hidden text and anything you type"
      />
    </Section>
  )
}
