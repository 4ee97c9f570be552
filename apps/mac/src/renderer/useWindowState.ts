import { useEffect, useState } from 'react'
import type { WindowApi } from '../app/window-api'
import type { WindowState } from '../app/window-state'

type WindowStateResult = WindowState | 'loading' | 'unavailable'

/** Follows the main process's state. */
export function useWindowState(api: WindowApi): WindowStateResult {
  const [result, setResult] = useState<WindowStateResult>('loading')

  useEffect(() => {
    // The reply to `getState` must not overwrite a change that arrived before it.
    function setInitialResult(initialResult: WindowStateResult): void {
      setResult((current) => (current === 'loading' ? initialResult : current))
    }
    api.getState().then(setInitialResult, () => setInitialResult('unavailable'))
    return api.onStateChange(setResult)
  }, [api])

  return result
}
