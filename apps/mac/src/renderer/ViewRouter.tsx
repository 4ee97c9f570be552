import { Activity, useState, type ReactNode } from 'react'
import type { WindowState } from '../app/window-state'
import AccessibilityView from './accessibility/AccessibilityView'
import AiSetupView from './ai-setup/AiSetupView'
import AiView from './ai/AiView'
import ExtensionView from './extension/ExtensionView'
import HomeView from './home/HomeView'
import { NavigationContext, type ViewName } from './navigation'
import SettingsView from './settings/SettingsView'

/** Shows one view. The others stay mounted, so that they keep their typed text. */
export default function ViewRouter({ state }: { state: WindowState }): ReactNode {
  const [viewName, setViewName] = useState<ViewName>('home')
  const { factCheck } = state
  const visibleViewName =
    viewName === 'ai' && factCheck.account.kind === 'none' ? 'aiSetup' : viewName

  const views: Record<ViewName, ReactNode> = {
    home: <HomeView state={state} />,
    accessibility: <AccessibilityView isGranted={state.isAccessibilityGranted} />,
    ai: <AiView factCheck={factCheck} />,
    aiSetup: <AiSetupView factCheck={factCheck} />,
    extension: <ExtensionView extension={factCheck.extension} />,
    settings: <SettingsView state={state} />,
  }

  return (
    <NavigationContext value={setViewName}>
      {Object.entries(views).map(([name, view]) => (
        <Activity key={name} mode={name === visibleViewName ? 'visible' : 'hidden'}>
          {view}
        </Activity>
      ))}
    </NavigationContext>
  )
}
