import { pauseExplanations } from '@tellpad/shared/fact-check'
import type { ReactNode } from 'react'
import type { FactCheckState } from '../../fact-check/types'
import { useSetViewName } from '../navigation'
import Notice from '../ui/Notice'
import View from '../ui/View'
import AccountSection from './AccountSection'
import CheckErrorNotice from './CheckErrorNotice'
import PrivacySection from './PrivacySection'
import { getProviderName } from './provider-name'
import SetupFailureNotice from './SetupFailureNotice'
import SpendingSection from './SpendingSection'
import UnreadableAccountNotice from './UnreadableAccountNotice'
import UsageHeadline from './UsageHeadline'

/** The settings of the AI that the user has chosen. */
export default function AiView({ factCheck }: { factCheck: FactCheckState }): ReactNode {
  const setViewName = useSetViewName()
  const { account, setup, lastError, pauseReason } = factCheck
  if (account.kind === 'none') return null

  return (
    <View title="AI" onBack={() => setViewName('home')}>
      <UsageHeadline factCheck={factCheck} />
      {setup.status === 'failed' && <SetupFailureNotice explanation={setup.explanation} />}
      {account.kind === 'unreadable' ? (
        <UnreadableAccountNotice />
      ) : (
        <>
          {pauseReason && <Notice tone="info" {...pauseExplanations[pauseReason]} />}
          {lastError && <CheckErrorNotice errorCode={lastError} currentViewName="ai" />}
          <AccountSection account={account} />
        </>
      )}
      <SpendingSection factCheck={factCheck} />
      <PrivacySection
        recipient={account.kind === 'unreadable' ? 'your AI' : getProviderName(account)}
      />
    </View>
  )
}
