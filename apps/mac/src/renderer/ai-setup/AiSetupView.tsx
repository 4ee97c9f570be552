import { useId, type ReactNode } from 'react'
import type { FactCheckState } from '../../fact-check/types'
import CheckAheadRow from '../ai/CheckAheadRow'
import PrivacySection from '../ai/PrivacySection'
import { useSetViewName } from '../navigation'
import Card from '../ui/Card'
import SegmentedControl from '../ui/SegmentedControl'
import View from '../ui/View'
import ApiKeyCard from './ApiKeyCard'
import ChatGptIntroduction from './ChatGptIntroduction'
import SetupFooter from './SetupFooter'
import SignInWaitView from './SignInWaitView'
import { useAiSetup } from './useAiSetup'

const METHOD_OPTIONS = [
  { value: 'chatGpt', label: 'ChatGPT' },
  { value: 'apiKey', label: 'Your own key' },
] as const

export default function AiSetupView({ factCheck }: { factCheck: FactCheckState }): ReactNode {
  const { account, setup } = factCheck
  const setViewName = useSetViewName()
  const { values, changeValues, startSetup, cancelSetup } = useAiSetup(factCheck)
  const formId = useId()
  const hasBaseUrl = values.method === 'apiKey' && values.baseUrl.trim() !== ''

  function navigateBack(): void {
    setViewName(account.kind === 'none' ? 'home' : 'ai')
  }

  if (setup.status === 'waitingForBrowser') {
    return <SignInWaitView onBack={navigateBack} onCancel={cancelSetup} />
  }

  return (
    <View
      title="Choose an AI"
      onBack={navigateBack}
      footer={
        <SetupFooter formId={formId} method={values.method} setup={setup} onCancel={cancelSetup} />
      }
    >
      <SegmentedControl
        label="AI account"
        options={METHOD_OPTIONS}
        value={values.method}
        onChange={(method) => changeValues({ method })}
      />
      <form
        id={formId}
        onSubmit={(event) => {
          event.preventDefault()
          void startSetup()
        }}
      >
        {values.method === 'chatGpt' ? (
          <ChatGptIntroduction />
        ) : (
          <ApiKeyCard fields={values} setup={setup} onChange={changeValues} />
        )}
      </form>
      <Card>
        <CheckAheadRow isOn={factCheck.checkAhead} />
      </Card>
      <PrivacySection recipient={hasBaseUrl ? 'the service at your base URL' : 'OpenAI'} />
    </View>
  )
}
