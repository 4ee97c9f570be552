import type { ReactNode } from 'react'
import type { ConnectedPhone } from '../../link/types'
import LinkArtwork from '../artwork/LinkArtwork'
import TrackpadArtwork from '../artwork/TrackpadArtwork'
import Headline from '../ui/Headline'
import styles from './ConnectionStatus.module.css'
import type { ReadyPairing } from './types'

interface Props {
  pairing: ReadyPairing
  phones: ConnectedPhone[]
}

export default function ConnectionStatus({ pairing, phones }: Props): ReactNode {
  if (phones.length === 0) {
    return (
      <>
        <LinkArtwork status={pairing.lanAddress === null ? 'failed' : 'idle'} />
        <Headline eyebrow={pairing.macName} title="Waiting for your phone">
          Open Tellpad on it, on the same Wi-Fi.
        </Headline>
      </>
    )
  }

  return (
    <>
      <TrackpadArtwork />
      <Headline
        eyebrow={pairing.macName}
        title={phones.length === 1 ? 'Phone connected' : `${phones.length} phones connected`}
      >
        <ul aria-label="Connected phones">
          {phones.map((phone) => (
            <li key={phone.sessionId} className={styles.phone}>
              {phone.address} · Fact alerts {phone.hasFactAlerts ? 'on' : 'off'}
            </li>
          ))}
        </ul>
      </Headline>
    </>
  )
}
