import type { ReactNode } from 'react'
import SettingField, { type ParsedSetting } from '../commands/SettingField'
import { useSendCommand } from '../commands/useSendCommand'
import SelectField from '../ui/SelectField'

interface Props {
  model: string
  /** Empty if the service does not list its models. */
  models: string[]
}

export default function ModelField({ model, models }: Props): ReactNode {
  const sendCommand = useSendCommand()
  if (models.length === 0) {
    return <SettingField label="Model" savedText={model} parseText={parseModel} />
  }
  return (
    <SelectField
      label="Model"
      options={models.includes(model) ? models : [model, ...models]}
      value={model}
      onChange={(selectedModel) => void sendCommand({ type: 'selectModel', model: selectedModel })}
    />
  )
}

function parseModel(text: string): ParsedSetting {
  const model = text.trim()
  return model ? { command: { type: 'selectModel', model } } : { error: 'Enter a model’s name.' }
}
