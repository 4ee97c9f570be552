import type { ReactNode } from 'react'
import type { AiSetup } from '../../fact-check/types'
import DestinationLink from '../commands/DestinationLink'
import Caption from '../ui/Caption'
import Card from '../ui/Card'
import CardBody from '../ui/CardBody'
import TextField, { type TextFieldProps } from '../ui/TextField'
import type { ApiKeyFields } from './useAiSetup'

interface Props {
  fields: ApiKeyFields
  setup: AiSetup
  onChange: (changes: Partial<ApiKeyFields>) => void
}

export default function ApiKeyCard({ fields, setup, onChange }: Props): ReactNode {
  const failure = setup.status === 'failed' ? setup : null

  function getFieldProps(name: keyof ApiKeyFields): Omit<TextFieldProps, 'label'> {
    const isInvalid = failure?.field === name
    return {
      ref: isInvalid ? focusInput : null,
      value: fields[name],
      readOnly: setup.status === 'verifyingKey',
      error: isInvalid ? `${failure.explanation.title}. ${failure.explanation.nextStep}` : null,
      onChange: (event) => onChange({ [name]: event.target.value }),
    }
  }

  return (
    <Card>
      <CardBody>
        <TextField
          label="API key"
          type="password"
          placeholder="Paste your key"
          accessory={
            <DestinationLink destination="openAiApiKeys">Get an OpenAI key</DestinationLink>
          }
          {...getFieldProps('apiKey')}
        />
        <TextField
          label="Model"
          placeholder="Leave empty for the default"
          {...getFieldProps('model')}
        />
        <TextField
          label="Base URL"
          inputMode="url"
          placeholder="Leave empty for OpenAI"
          accessory={<Caption>Optional · Responses API</Caption>}
          {...getFieldProps('baseUrl')}
        />
      </CardBody>
    </Card>
  )
}

/** A ref callback, which React calls once when a field becomes the invalid one. */
function focusInput(input: HTMLInputElement | null): void {
  input?.focus()
}
