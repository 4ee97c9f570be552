import { parsePairingCode, type PairingPayload, type VerdictLevel } from '@tellpad/shared/protocol'
import { useEffect, useState, type ReactElement } from 'react'
import type { SimulatedPhone } from '../phone/simulated-phone'
import Checkbox from './Checkbox'
import { mac } from './mac-client'

const UNRELATED_CODE = 'https://example.org/menu'

function sendVerdict(level: VerdictLevel): void {
  void mac.sendMessage({ t: 'verdict', level, claimId: crypto.randomUUID() })
}

export default function ControlPanel({ phone }: { phone: SimulatedPhone }): ReactElement {
  const [isWifiOn, setWifiOn] = useState(true)
  const [isCameraAllowed, setCameraAllowed] = useState(true)
  const [isLocalNetworkAllowed, setLocalNetworkAllowed] = useState(true)
  const [isMacRunning, setMacRunning] = useState(true)
  const [hasAccessibility, setAccessibility] = useState(true)
  const [scannedPayload, setScannedPayload] = useState<PairingPayload>()

  useEffect(() => {
    phone.setConditions({ isWifiOn, isCameraAllowed, isLocalNetworkAllowed })
  }, [phone, isWifiOn, isCameraAllowed, isLocalNetworkAllowed])
  useEffect(() => void mac.setAccessibility(hasAccessibility), [hasAccessibility])
  useEffect(() => void mac.setListening(isMacRunning), [isMacRunning])
  useEffect(() => {
    if (scannedPayload) phone.setMacAnnounced(scannedPayload, isMacRunning)
  }, [phone, scannedPayload, isMacRunning])

  async function scanPairingCode(): Promise<void> {
    const code = await mac.showPairingCode()
    phone.services.camera.scanText(code)
    const result = parsePairingCode(code)
    if (result.outcome === 'valid') setScannedPayload(result.payload)
  }

  return (
    <aside>
      <h1>Tellpad preview</h1>
      <p>
        Tap <b>Pair with Mac</b>, then scan. The mouse is one finger. Hold <kbd>Shift</kbd> for two,{' '}
        <kbd>Alt</kbd> for three, or both for four.
      </p>
      <section className="panel">
        <h2>Phone</h2>
        <button className="primary" onClick={() => void scanPairingCode()}>
          Scan the Mac’s code
        </button>
        <button onClick={() => phone.services.camera.scanText(UNRELATED_CODE)}>
          Scan an unrelated code
        </button>
        <Checkbox label="Wi-Fi" isChecked={isWifiOn} onChange={setWifiOn} />
        <Checkbox label="Camera allowed" isChecked={isCameraAllowed} onChange={setCameraAllowed} />
        <Checkbox
          label="Local network allowed"
          isChecked={isLocalNetworkAllowed}
          onChange={setLocalNetworkAllowed}
        />
      </section>
      <section className="panel">
        <h2>Mac</h2>
        <Checkbox label="Running" isChecked={isMacRunning} onChange={setMacRunning} />
        <Checkbox
          label="Accessibility allowed"
          isChecked={hasAccessibility}
          onChange={setAccessibility}
        />
        <button onClick={() => void mac.sendCommand({ type: 'resetPairing' })}>
          Change the secret
        </button>
      </section>
      <section className="panel">
        <h2>Send a verdict</h2>
        <button onClick={() => sendVerdict('false')}>False</button>
        <button onClick={() => sendVerdict('uncertain')}>Hard to verify</button>
        <button onClick={() => sendVerdict('true')}>Correct</button>
      </section>
    </aside>
  )
}
