import type { ReactNode } from 'react'
import CommandButton from '../commands/CommandButton'
import Brackets from '../ui/Brackets'
import styles from './PairingCode.module.css'
import QrImage from './QrImage'

export default function PairingCode({ code }: { code: string }): ReactNode {
  return (
    <div className={styles.pairingCode}>
      <Brackets>
        <QrImage text={code} label="Pairing code" />
      </Brackets>
      <h2 className={styles.title}>Scan with Tellpad on your phone</h2>
      <p className={styles.warning}>
        This code holds a secret. Anyone who scans it can control this Mac.{' '}
        <CommandButton variant="link" command={{ type: 'setPairingCodeVisible', isVisible: false }}>
          Hide code
        </CommandButton>
      </p>
    </div>
  )
}
