import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { useServices } from '../contexts/app-context'

type CameraPermission = 'asking' | 'granted' | 'denied'

/** Prompts once on mount, and notices a permission that was granted in the system settings. */
export function useCameraPermission(): CameraPermission {
  const { camera } = useServices()
  const [permission, setPermission] = useState<CameraPermission>(() =>
    camera.hasPermission() ? 'granted' : 'asking',
  )

  useEffect(() => {
    if (camera.hasPermission()) return
    camera.requestPermission().then(
      (isGranted) => setPermission(isGranted ? 'granted' : 'denied'),
      () => setPermission('denied'),
    )
    // A prompt changes the app state itself, so requesting again here would loop.
    const subscription = AppState.addEventListener('change', () => {
      if (camera.hasPermission()) setPermission('granted')
    })
    return () => subscription.remove()
  }, [camera])

  return permission
}
