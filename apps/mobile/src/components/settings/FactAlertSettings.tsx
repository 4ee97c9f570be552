import type { ReactElement } from 'react'
import Card from '../ui/Card'
import Section from '../ui/Section'
import VerdictShape from '../ui/VerdictShape'
import SettingSwitch from './SettingSwitch'

export default function FactAlertSettings(): ReactElement {
  return (
    <Section
      title="Fact checking"
      footnote="Verdicts come from an AI and can be wrong. Check the sources on your Mac."
    >
      <Card>
        <SettingSwitch
          name="factAlerts"
          leading={<VerdictShape level="false" />}
          title="Fact alerts"
          description="False or hard-to-verify text"
        />
        <SettingSwitch
          name="vibrateOnCorrect"
          leading={<VerdictShape level="true" />}
          title="Correct content"
          description="A soft tick when it checks out"
        />
      </Card>
    </Section>
  )
}
