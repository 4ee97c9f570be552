import type { ReactElement } from 'react'
import ScanOverlay from '../components/scan/ScanOverlay'
import ScanProblem from '../components/scan/ScanProblem'
import { useServices } from '../contexts/app-context'
import { useCameraPermission } from '../hooks/useCameraPermission'
import { useCodePairing } from '../hooks/useCodePairing'
import { useIsScreenActive } from '../hooks/useIsScreenActive'

export default function ScanScreen(): ReactElement {
  const { camera, openSystemSettings } = useServices()
  const permission = useCameraPermission()
  const isActive = useIsScreenActive()
  const pairing = useCodePairing()

  if (permission === 'denied')
    return <ScanProblem problem="denied" onRecover={openSystemSettings} />
  if (pairing.problem)
    return <ScanProblem problem={pairing.problem} onRecover={pairing.resumeScanning} />

  return (
    <ScanOverlay isAsking={permission === 'asking'} codeError={pairing.codeError}>
      {permission === 'granted' && (
        <camera.CodeScanner
          isActive={isActive}
          onCodeScanned={pairing.handleCode}
          onUnavailable={pairing.handleCameraUnavailable}
        />
      )}
    </ScanOverlay>
  )
}
