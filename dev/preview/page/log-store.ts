import { create } from 'zustand'

const MAX_ENTRY_COUNT = 50

export type LogName = 'actions' | 'vibrations'

interface LogEntry {
  id: number
  text: string
  repeatCount: number
}

/** Each log is ordered newest first. */
export const useLogStore = create<Record<LogName, LogEntry[]>>(() => ({
  actions: [],
  vibrations: [],
}))

/** A repeat of the newest entry only raises its `repeatCount`. */
export function appendLogEntry(logName: LogName, text: string): void {
  const entries = useLogStore.getState()[logName]
  const [newest, ...older] = entries
  const nextEntries =
    newest?.text === text
      ? [{ ...newest, repeatCount: newest.repeatCount + 1 }, ...older]
      : [{ id: (newest?.id ?? 0) + 1, text, repeatCount: 1 }, ...entries]
  useLogStore.setState({ [logName]: nextEntries.slice(0, MAX_ENTRY_COUNT) })
}
