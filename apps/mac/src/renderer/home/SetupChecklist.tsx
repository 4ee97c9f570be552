import { CircleAlert, CircleCheck, CircleDashed } from 'lucide-react'
import type { ReactNode } from 'react'
import type { WindowState } from '../../app/window-state'
import { useSetViewName } from '../navigation'
import Card from '../ui/Card'
import NavigationRow from '../ui/NavigationRow'
import { listChecklistItems, type ItemStatus } from './checklist-items'

const statusIcons: Record<ItemStatus, ReactNode> = {
  done: <CircleCheck color="var(--green)" />,
  pending: <CircleDashed />,
  failed: <CircleAlert color="var(--red)" />,
}

export default function SetupChecklist({ state }: { state: WindowState }): ReactNode {
  const setViewName = useSetViewName()
  return (
    <nav aria-label="Setup">
      <Card>
        {listChecklistItems(state).map(({ title, viewName, status, detail }) => (
          <NavigationRow
            key={viewName}
            icon={statusIcons[status]}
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
