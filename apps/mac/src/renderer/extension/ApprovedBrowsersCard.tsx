import { ShieldCheck } from 'lucide-react'
import type { ReactNode } from 'react'
import ConfirmButton from '../commands/ConfirmButton'
import { formatQuantity } from '../format-count'
import Card from '../ui/Card'
import Row from '../ui/Row'

export default function ApprovedBrowsersCard({
  approvedCount,
}: {
  approvedCount: number
}): ReactNode {
  return (
    <Card>
      <Row
        icon={<ShieldCheck />}
        title={formatQuantity(approvedCount, 'approved browser')}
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
    </Card>
  )
}
