import type { ReactElement } from 'react'
import { usePairedMacs, useSession } from '../contexts/app-context'
import ConnectingScreen from '../screens/ConnectingScreen'
import TrackpadScreen from '../screens/TrackpadScreen'
import WelcomeScreen from '../screens/WelcomeScreen'

/**
 * The bottom of the stack. The stores decide which screen it shows, so a change in the connection
 * never navigates, and Back never returns to a stale screen.
 */
export default function HomeRoute(): ReactElement {
  const macId = useSession((session) => session.macId)
  const isTrackpadOpen = useSession((session) => session.isTrackpadOpen)
  const mac = usePairedMacs(({ macs }) => macs.find(({ id }) => id === macId) ?? macs[0])

  if (!mac) return <WelcomeScreen />
  return isTrackpadOpen ? <TrackpadScreen macName={mac.name} /> : <ConnectingScreen mac={mac} />
}
