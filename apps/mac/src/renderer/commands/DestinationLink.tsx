import { ArrowUpRight } from 'lucide-react'
import type { ReactNode } from 'react'
import type { Destination } from '../../app/window-commands'
import CommandButton from './CommandButton'

interface Props {
  destination: Destination
  children: string
}

/** Opens `destination` in another app. */
export default function DestinationLink({ destination, children }: Props): ReactNode {
  return (
    <CommandButton variant="link" command={{ type: 'openDestination', destination }}>
      {children}
      <ArrowUpRight size={14} strokeWidth={2.5} />
    </CommandButton>
  )
}
