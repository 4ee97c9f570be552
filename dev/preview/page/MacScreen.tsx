import { useEffect, useRef, useState, type ReactElement } from 'react'
import { mac, macEvents, useMacConditions } from './mac-client'
import { PageInputDriver } from './page-input-driver'

/** The simulated Mac: a menu bar with the real window, and the sample page under a drawn cursor. */
export default function MacScreen(): ReactElement {
  const articleRef = useRef<HTMLIFrameElement>(null)
  const cursorRef = useRef<SVGSVGElement>(null)
  const [isWindowOpen, setWindowOpen] = useState(true)
  const { isRunning } = useMacConditions()
  const isWindowVisible = isRunning && isWindowOpen

  useEffect(() => macEvents.on('handleCloseWindow', () => setWindowOpen(false)), [])

  useEffect(() => {
    if (!isWindowVisible) void mac.handleWindowHidden()
  }, [isWindowVisible])

  useEffect(() => {
    const articleWindow = articleRef.current?.contentWindow
    if (!articleWindow || !cursorRef.current) return
    const driver = new PageInputDriver(articleWindow, cursorRef.current)
    return macEvents.on('handleAction', (action) => {
      driver.performAction(action)
      setWindowOpen(false)
    })
  }, [])

  return (
    <section className="mac">
      <header>
        <b>Simulated Mac</b>
        <button
          disabled={!isRunning}
          aria-expanded={isWindowVisible}
          onClick={() => setWindowOpen(!isWindowOpen)}
        >
          Tellpad
        </button>
      </header>
      <div className="desktop">
        <iframe ref={articleRef} className="article" title="Sample article" src="article.html" />
        <svg ref={cursorRef} className="cursor" role="img" aria-label="Cursor" viewBox="0 0 14 21">
          <path d="M1 1v15.5l3.8-3.6 2.7 6.6 2.6-1.1-2.7-6.4h5.2z" />
        </svg>
        <iframe
          className="menu-window"
          title="Menu bar window"
          src="window.html"
          hidden={!isWindowVisible}
        />
      </div>
    </section>
  )
}
