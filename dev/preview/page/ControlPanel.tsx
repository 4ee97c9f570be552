import type { VerdictLevel } from '@tellpad/shared/protocol'
import type { ReactElement } from 'react'
import type { SimulatedPhone } from '../phone/simulated-phone'
import Checkbox from './Checkbox'
import { mac, updateMacConditions, useMacConditions } from './mac-client'
import PhoneControls from './PhoneControls'

function sendVerdict(level: VerdictLevel): void {
  void mac.sendMessage({ t: 'verdict', level, claimId: crypto.randomUUID() })
}

export default function ControlPanel({ phone }: { phone: SimulatedPhone }): ReactElement {
  const conditions = useMacConditions()
  return (
    <aside>
      <h1>Tellpad preview</h1>
      <p>
        Tap <b>Pair with Mac</b>, then scan. The mouse is one finger. Hold <kbd>Shift</kbd> for two,{' '}
        <kbd>Alt</kbd> for three, or both for four. For the phone’s menu, hold two on its top-left
        corner.
      </p>
      <PhoneControls phone={phone} />
      <section className="panel">
        <h2>Mac</h2>
        <Checkbox
          label="Running"
          isChecked={conditions.isRunning}
          onChange={(isRunning) => updateMacConditions({ isRunning })}
        />
        <Checkbox
          label="Accessibility allowed"
          isChecked={conditions.hasAccessibility}
          onChange={(hasAccessibility) => updateMacConditions({ hasAccessibility })}
        />
        <button
          disabled={!conditions.isRunning}
          onClick={() => void mac.sendCommand({ type: 'resetPairing' })}
        >
          Change the secret
        </button>
      </section>
      <section className="panel">
        <h2>Send a verdict</h2>
        <div className="button-row">
          <button onClick={() => sendVerdict('false')}>False</button>
          <button onClick={() => sendVerdict('uncertain')}>Hard to verify</button>
          <button onClick={() => sendVerdict('true')}>Correct</button>
        </div>
        <p>Correct is silent until you turn it on in the phone’s Settings.</p>
      </section>
    </aside>
  )
}
