import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import Icon from './Icon'
import Row, { type RowProps } from './Row'

/** A row that leads to another screen. */
export default function LinkRow(props: Omit<RowProps, 'trailing'>): ReactElement {
  return <Row trailing={<Icon glyph={ChevronRight} size={20} />} {...props} />
}
