import './preview.css'
import { createThemeCss } from '@tellpad/shared/theme'
import { createRoot } from 'react-dom/client'
import { describeAction } from './describe-action'
import { appendLogEntry } from './log-store'
import { mac, macEvents } from './mac-client'
import PreviewPage from './PreviewPage'

window.previewWindowApi = {
  getState: () => mac.getState(),
  onStateChange: (listener) => macEvents.on('handleState', listener),
  sendCommand: (command) => mac.sendCommand(command),
}

macEvents.on('handleAction', (action) => appendLogEntry('actions', describeAction(action)))
macEvents.on('handleSystemCall', (description) => appendLogEntry('actions', description))
macEvents.on('handleOpenUrl', (url) => {
  // Only the stub issuer's sign-in page opens, and only from the tab that was just clicked.
  if (new URL(url).hostname !== '127.0.0.1') appendLogEntry('actions', `Open ${url}`)
  else if (navigator.userActivation.isActive) window.open(url)
})

createRoot(document.body).render(
  <>
    <style>{createThemeCss(':root')}</style>
    <PreviewPage />
  </>,
)
