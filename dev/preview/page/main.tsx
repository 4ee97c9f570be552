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
macEvents.on('handleOpenUrl', (url) => {
  // Only the stub issuer's sign-in page is opened.
  if (new URL(url).hostname === '127.0.0.1') window.open(url)
  else appendLogEntry('actions', `Open ${url}`)
})

createRoot(document.body).render(
  <>
    <style>{createThemeCss(':root')}</style>
    <PreviewPage />
  </>,
)
