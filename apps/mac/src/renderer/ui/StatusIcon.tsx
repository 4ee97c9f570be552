import { CircleAlert, CircleCheck, CircleDashed } from 'lucide-react'
import type { ReactNode } from 'react'

export type SetupStatus = 'done' | 'pending' | 'failed'

/** The progress of one item of the setup checklist. */
export interface SetupSummary {
  status: SetupStatus
  detail: string
}

const icons: Record<SetupStatus, ReactNode> = {
  done: <CircleCheck color="var(--green)" />,
  pending: <CircleDashed />,
  failed: <CircleAlert color="var(--red)" />,
}

export default function StatusIcon({ status }: { status: SetupStatus }): ReactNode {
  return icons[status]
}
