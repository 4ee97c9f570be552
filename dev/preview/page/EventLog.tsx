import type { ReactElement } from 'react'
import { useLogStore, type LogName } from './log-store'

interface Props {
  logName: LogName
  title: string
}

export default function EventLog({ logName, title }: Props): ReactElement {
  const entries = useLogStore((logs) => logs[logName])
  return (
    <section className="panel log">
      <h2>{title}</h2>
      {entries.length === 0 && <p>None yet.</p>}
      <ol aria-label={title}>
        {entries.map(({ id, text, repeatCount }) => (
          <li key={`${id}-${repeatCount}`}>
            {text} {repeatCount > 1 && <small>× {repeatCount}</small>}
          </li>
        ))}
      </ol>
    </section>
  )
}
