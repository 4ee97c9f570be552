import type { ReactElement } from 'react'
import Card from './Card'
import StepRow from './StepRow'

export default function Instructions({ steps }: { steps: readonly string[] }): ReactElement {
  return (
    <Card>
      {steps.map((text, index) => (
        <StepRow key={text} number={index + 1} text={text} status="instruction" />
      ))}
    </Card>
  )
}
