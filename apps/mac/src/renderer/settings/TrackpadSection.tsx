import { Touchpad } from 'lucide-react'
import type { ReactNode } from 'react'
import type { TrackpadState } from '../../app/window-state'
import DestinationLink from '../commands/DestinationLink'
import Row from '../ui/Row'
import Section from '../ui/Section'
import { describeTrackpad } from './describe-trackpad'
import styles from './TrackpadSection.module.css'

export default function TrackpadSection({ trackpad }: { trackpad: TrackpadState }): ReactNode {
  return (
    <Section
      title="Trackpad settings in effect"
      footnote="Look up, Spaces, Mission Control and App Exposé also need their shortcuts on, in System Settings › Keyboard › Keyboard Shortcuts."
    >
      {trackpad.source === 'mac' ? (
        <Row
          icon={<Touchpad />}
          title="Same as this Mac"
          detail="From System Settings"
          action={<DestinationLink destination="trackpadSettings">Change</DestinationLink>}
        />
      ) : (
        <Row
          icon={<Touchpad />}
          title="Tellpad’s defaults"
          detail="This Mac has no trackpad settings"
        />
      )}
      <dl className={styles.list}>
        {Object.entries(describeTrackpad(trackpad)).map(([label, value]) => (
          <div key={label} className={styles.setting}>
            <dt>{label}</dt>
            <dd className={value === null ? styles.off : styles.on}>{value ?? 'Off'}</dd>
          </div>
        ))}
      </dl>
    </Section>
  )
}
