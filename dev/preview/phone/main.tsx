import { createRoot } from 'react-dom/client'
import App from '../../../apps/mobile/src/App'
import { enableMouseFingers } from './mouse-fingers'
import { SimulatedPhone } from './simulated-phone'

window.simulatedPhone = new SimulatedPhone()
enableMouseFingers()
createRoot(document.body).render(<App services={window.simulatedPhone.services} />)
