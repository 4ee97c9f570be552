import { parsePairingCode, type PairingPayload } from '@tellpad/shared/protocol'
import { useRef, useState } from 'react'
import { usePairedMacs, useSession } from '../contexts/app-context'
import { useAppNavigation } from '../navigation/routes'

export type CodeError = 'invalid' | 'newerVersion'

interface CodePairing {
  /** Why the last code was refused. Scanning continues. */
  codeError: CodeError | null
  /** Why scanning has stopped, until `resumeScanning` is called. */
  problem: 'unavailable' | 'saveFailed' | null
  handleCode: (text: string) => void
  handleCameraUnavailable: () => void
  resumeScanning: () => void
}

/** Pairs with the first valid code, starts connecting to its Mac and leaves the Scan screen. */
export function useCodePairing(): CodePairing {
  const navigation = useAppNavigation()
  const pairMac = usePairedMacs((state) => state.pairMac)
  const connectToMac = useSession((session) => session.connectToMac)
  const [codeError, setCodeError] = useState<CodeError | null>(null)
  const [problem, setProblem] = useState<CodePairing['problem']>(null)
  // A ref, because the camera reports the same code again before the next render.
  const hasAcceptedCode = useRef(false)

  async function pairAndConnect(payload: PairingPayload): Promise<void> {
    try {
      await pairMac(payload)
    } catch {
      setProblem('saveFailed')
      return
    }
    connectToMac(payload.id)
    if (navigation.isFocused()) navigation.popToTop()
  }

  function handleCode(text: string): void {
    if (hasAcceptedCode.current) return
    const result = parsePairingCode(text)
    if (result.outcome === 'valid') {
      hasAcceptedCode.current = true
      setCodeError(null)
      void pairAndConnect(result.payload)
    } else {
      setCodeError(result.outcome)
    }
  }

  function resumeScanning(): void {
    hasAcceptedCode.current = false
    setProblem(null)
  }

  const handleCameraUnavailable = (): void => setProblem('unavailable')
  return { codeError, problem, handleCode, handleCameraUnavailable, resumeScanning }
}
