import { FastForward } from 'lucide-react'
import type { ReactNode } from 'react'
import { useSendCommand } from '../commands/useSendCommand'
import Caption from '../ui/Caption'
import CardBody from '../ui/CardBody'
import SwitchRow from '../ui/SwitchRow'

export default function CheckAheadRow({ isOn }: { isOn: boolean }): ReactNode {
  const sendCommand = useSendCommand()
  return (
    <>
      <SwitchRow
        icon={<FastForward />}
        title="Check ahead"
        detail="Also checks the next three paragraphs, so alerts are ready"
        isOn={isOn}
        onChange={(isEnabled) => void sendCommand({ type: 'setCheckAhead', isEnabled })}
      />
      <CardBody>
        <Caption>
          This makes up to four requests instead of one. On an OpenAI key, search is billed at about
          $10 per 1,000 searches, plus tokens.
        </Caption>
      </CardBody>
    </>
  )
}
