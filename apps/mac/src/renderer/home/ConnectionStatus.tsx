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
      <Headline
        artwork={<LinkArtwork status={pairing.lanAddress === null ? 'failed' : 'idle'} />}
        eyebrow={pairing.macName}
        title={pairing.hasPairedPhone ? 'Waiting for your phone' : 'No phone paired yet'}
      >
        {pairing.hasPairedPhone
          ? 'Open Tellpad on it, on the same Wi-Fi.'
          : 'Scan this Mac’s code once to pair.'}
      </Headline>
    )
  }

  return (
    <Headline
      artwork={<TrackpadArtwork />}
      eyebrow={pairing.macName}
      title={phones.length === 1 ? 'Phone connected' : `${phones.length} phones connected`}
    >
      <ul aria-label="Connected phones">
        {phones.map((phone) => (
          <li key={phone.sessionId} className={styles.phone}>
            {phone.address} ·{' '}
            <span className={styles.alerts}>Fact alerts {phone.hasFactAlerts ? 'on' : 'off'}</span>
          </li>
        ))}
      </ul>
    </Headline>
  )
}
