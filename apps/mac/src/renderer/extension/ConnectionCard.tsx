import { ShieldCheck } from 'lucide-react'
import type { ReactNode } from 'react'
import type { ExtensionStatus } from '../../fact-check/types'
import ConfirmButton from '../commands/ConfirmButton'
import { formatQuantity } from '../format-count'
import Card from '../ui/Card'
import Row from '../ui/Row'
import StatusIcon from '../ui/StatusIcon'
import { summarizeExtension } from './summarize-extension'

export default function ConnectionCard({ extension }: { extension: ExtensionStatus }): ReactNode {
  const { status, detail } = summarizeExtension(extension)
  return (
    <Card>
      <Row
        icon={<StatusIcon status={status} />}
        title={detail}
        detail="The extension shows verdicts on the page"
      />
      {extension.approvedCount > 0 && (
        <Row
          icon={<ShieldCheck />}
          title={formatQuantity(extension.approvedCount, 'approved browser')}
          detail="Can ask your AI for checks"
          action={
            <ConfirmButton
              label="Forget"
              variant="dangerLink"
              question="Forget all browsers?"
              consequence="Fact alerts stop in each browser until you approve it here again."
              command={{ type: 'revokeExtensions' }}
            />
          }
        />
      )}
    </Card>
  )
}
