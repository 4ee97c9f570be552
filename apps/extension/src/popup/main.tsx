import { createThemeCss } from '@tellpad/shared/theme'
import { createRoot } from 'react-dom/client'
import { createStyleSheet } from '../style-sheet'
import Popup from './Popup'
import { createPopupClient } from './popup-client'
import './base.css'

document.adoptedStyleSheets = [createStyleSheet(createThemeCss(':root'))]

const client = createPopupClient(chrome)
const [tab] = await chrome.tabs.query({ active: true, currentWindow: true })
const page = { url: tab?.url, isPrivateWindow: tab?.incognito ?? false }

const rootElement = document.body.appendChild(document.createElement('div'))
createRoot(rootElement).render(<Popup client={client} page={page} />)
