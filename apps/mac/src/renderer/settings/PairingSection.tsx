import { Laptop } from 'lucide-react'
import type { ReactNode } from 'react'
import type { PairingState } from '../../app/window-state'
import CardActions from '../ui/CardActions'
import Row from '../ui/Row'
import Section from '../ui/Section'
import ResetPairingButton from './ResetPairingButton'

export default function PairingSection({ pairing }: { pairing: PairingState }): ReactNode {
  return (
    <Section title="Pairing">
      {pairing.status === 'ready' && (
        <Row
          icon={<Laptop />}
          title={pairing.macName}
          detail={
            pairing.lanAddress === null
              ? 'Not on a network'
              : `${pairing.lanAddress} · Port ${pairing.port}`
          }
        />
      )}
      <CardActions>
        <ResetPairingButton variant="dangerLink" />
      </CardActions>
    </Section>
  )
}
