import { KeyRound, MessageCircle } from 'lucide-react'
import type { ReactNode } from 'react'
import ConfirmButton from '../commands/ConfirmButton'
import { useSetViewName } from '../navigation'
import Button from '../ui/Button'
import CardActions from '../ui/CardActions'
import CardBody from '../ui/CardBody'
import Row from '../ui/Row'
import Section from '../ui/Section'
import ModelField from './ModelField'
import { getProviderName, type ConfiguredAccount } from './provider-name'

const labelsByKind = {
  chatGpt: { replace: 'Change AI', remove: 'Sign out', question: 'Sign out of ChatGPT?' },
  apiKey: { replace: 'Replace key', remove: 'Remove key', question: 'Remove this API key?' },
}

export default function AccountSection({ account }: { account: ConfiguredAccount }): ReactNode {
  const setViewName = useSetViewName()
  const labels = labelsByKind[account.kind]
  return (
    <Section title="Account">
      {account.kind === 'chatGpt' ? (
        <Row icon={<MessageCircle />} title="ChatGPT" detail={account.email ?? 'Signed in'} />
      ) : (
        <Row
          icon={<KeyRound />}
          title={getProviderName(account)}
          detail={`API key ending in ${account.keySuffix}`}
        />
      )}
      <CardBody>
        <ModelField model={account.model} models={account.models} />
      </CardBody>
      <CardActions>
        <Button variant="link" onClick={() => setViewName('aiSetup')}>
          {labels.replace}
        </Button>
        <ConfirmButton
          label={labels.remove}
          variant="dangerLink"
          question={labels.question}
          consequence="Fact alerts stop until you choose an AI again. The trackpad keeps working."
          command={{ type: 'removeAi' }}
        />
      </CardActions>
    </Section>
  )
}
