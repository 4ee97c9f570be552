import { parsePairingCode, type PairingPayload } from '@tellpad/shared/protocol'
import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react'
import type { SimulatedPhone } from '../phone/simulated-phone'
import Checkbox from './Checkbox'
import { mac, useMacConditions } from './mac-client'

const UNRELATED_CODE = 'https://example.org/menu'

export default function PhoneControls({ phone }: { phone: SimulatedPhone }): ReactElement {
  const { camera } = phone.services
  const isCameraRunning = useSyncExternalStore(camera.onRunningChange, camera.isRunning)
  const isMacRunning = useMacConditions((conditions) => conditions.isRunning)
  const [isWifiOn, setWifiOn] = useState(true)
  const [isCameraAllowed, setCameraAllowed] = useState(true)
  const [isLocalNetworkAllowed, setLocalNetworkAllowed] = useState(true)
  const [scannedPayload, setScannedPayload] = useState<PairingPayload>()

  useEffect(() => {
    phone.setConditions({ isWifiOn, isCameraAllowed, isLocalNetworkAllowed })
  }, [phone, isWifiOn, isCameraAllowed, isLocalNetworkAllowed])

  useEffect(() => {
    if (scannedPayload) phone.setMacAnnounced(scannedPayload, isMacRunning)
  }, [phone, scannedPayload, isMacRunning])

  async function scanPairingCode(): Promise<void> {
    const code = await mac.showPairingCode()
    camera.scanText(code)
    const result = parsePairingCode(code)
    if (result.outcome === 'valid') setScannedPayload(result.payload)
  }

  return (
    <section className="panel">
      <h2>Phone</h2>
      <button
        className="primary"
        disabled={!isCameraRunning}
        onClick={() => void scanPairingCode()}
      >
        Scan the Mac’s code
      </button>
      <button disabled={!isCameraRunning} onClick={() => camera.scanText(UNRELATED_CODE)}>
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
  )
}
