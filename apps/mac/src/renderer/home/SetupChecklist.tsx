import type { ReactNode } from 'react'
import type { WindowState } from '../../app/window-state'
import { summarizeAi } from '../ai/summarize-ai'
import { summarizeExtension } from '../extension/summarize-extension'
import { useSetViewName, type ViewName } from '../navigation'
import Card from '../ui/Card'
import NavigationRow from '../ui/NavigationRow'
import StatusIcon, { type SetupSummary } from '../ui/StatusIcon'

interface ChecklistItem extends SetupSummary {
  title: string
  viewName: ViewName
}

export default function SetupChecklist({ state }: { state: WindowState }): ReactNode {
  const setViewName = useSetViewName()
  return (
    <nav aria-label="Setup">
      <Card>
        {listItems(state).map(({ title, viewName, status, detail }) => (
          <NavigationRow
            key={viewName}
            icon={<StatusIcon status={status} />}
            title={title}
            detail={detail}
            actionLabel={status === 'pending' ? 'Set up' : undefined}
            onClick={() => setViewName(viewName)}
          />
        ))}
      </Card>
    </nav>
  )
}

function listItems({ isAccessibilityGranted, factCheck }: WindowState): ChecklistItem[] {
  const accessibilitySummary: SetupSummary = isAccessibilityGranted
    ? { status: 'done', detail: 'Allowed' }
    : { status: 'pending', detail: 'Needed to move the cursor' }
  return [
    { title: 'Accessibility', viewName: 'accessibility', ...accessibilitySummary },
    { title: 'AI', viewName: 'ai', ...summarizeAi(factCheck) },
    {
      title: 'Browser extension',
      viewName: 'extension',
      ...summarizeExtension(factCheck.extension),
    },
  ]
}
