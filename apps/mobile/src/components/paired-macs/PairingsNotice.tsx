import type { ReactElement } from 'react'
import { usePairedMacs } from '../../contexts/app-context'
import type { PairingsProblem } from '../../stores/paired-macs-store'
import Notice, { type NoticeText } from '../ui/Notice'

const NOTICES: Record<PairingsProblem, NoticeText> = {
  loadFailed: {
    title: 'Couldn’t read a saved Mac',
    message: 'Update Tellpad, or pair it again.',
  },
  saveFailed: {
    title: 'Couldn’t save this connection',
    message: 'Your Mac is still paired. Free up some storage on this phone.',
  },
  deleteFailed: {
    title: 'Couldn’t delete that Mac',
    message: 'It’s still paired. Try again.',
  },
}

export default function PairingsNotice(): ReactElement | null {
  const problem = usePairedMacs((state) => state.problem)
  return problem && <Notice {...NOTICES[problem]} />
}
