import type { ReactElement } from 'react'
import { VERDICT_PATTERNS } from '../../services/haptics/patterns'
import { verdictShapes } from '../../theme'
import Card from '../ui/Card'
import Section from '../ui/Section'
import VerdictShape from '../ui/VerdictShape'
import PatternRow from './PatternRow'

const VERDICTS = [
  { level: 'false', title: 'False', description: 'Two strong pulses' },
  { level: 'uncertain', title: 'Hard to verify', description: 'One weak pulse' },
  { level: 'true', title: 'Correct', description: 'An optional soft tick' },
] as const

export default function VerdictPatterns(): ReactElement {
  return (
    <Section
      title="Fact alerts"
      footnote="Feel nothing? Turn on vibration in your phone’s settings and turn off battery saver."
    >
      <Card>
        {VERDICTS.map(({ level, ...text }) => (
          <PatternRow
            key={level}
            leading={<VerdictShape level={level} />}
            pattern={VERDICT_PATTERNS[level]}
            color={verdictShapes[level].color}
            {...text}
          />
        ))}
      </Card>
    </Section>
  )
}
