import { useState, type ReactElement, type SyntheticEvent } from 'react'
import type { SimulatedPhone } from '../phone/simulated-phone'
import ControlPanel from './ControlPanel'
import EventLog from './EventLog'
import { appendLogEntry } from './log-store'
import MacScreen from './MacScreen'

export default function PreviewPage(): ReactElement {
  const [phone, setPhone] = useState<SimulatedPhone>()

  function handlePhoneLoad(event: SyntheticEvent<HTMLIFrameElement>): void {
    const loadedPhone = event.currentTarget.contentWindow?.simulatedPhone
    loadedPhone?.onVibration((description) => appendLogEntry('vibrations', description))
    setPhone(loadedPhone)
  }

  return (
    <main>
      <iframe className="phone" title="Phone" src="phone.html" onLoad={handlePhoneLoad} />
      <MacScreen />
      <EventLog logName="actions" title="Mac actions" />
      <EventLog logName="vibrations" title="Phone vibrations" />
      {phone ? <ControlPanel phone={phone} /> : <aside>Starting the phone app…</aside>}
    </main>
  )
}
