import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import Icon from './Icon'
import Row, { type RowProps } from './Row'

interface Props extends Omit<RowProps, 'leading' | 'trailing'> {
  icon: LucideIcon
}

/** A row that leads to another screen. */
export default function LinkRow({ icon, ...rowProps }: Props): ReactElement {
  return (
    <Row
      leading={<Icon glyph={icon} />}
      trailing={<Icon glyph={ChevronRight} size={20} />}
      {...rowProps}
    />
  )
}
