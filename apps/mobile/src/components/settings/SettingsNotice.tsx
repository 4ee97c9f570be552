import type { ReactElement } from 'react'
import { useSettings } from '../../contexts/app-context'
import type { SettingsProblem } from '../../stores/settings-store'
import Notice, { type NoticeText } from '../ui/Notice'

const NOTICES: Record<SettingsProblem, NoticeText> = {
  loadFailed: {
    title: 'Couldn’t read your settings',
    message: 'These are the defaults, with fact alerts off. Change one to save them.',
  },
  saveFailed: {
    title: 'Couldn’t save your settings',
    message: 'They apply until you close Tellpad. Free up some storage and try again.',
  },
}

export default function SettingsNotice(): ReactElement | null {
  const problem = useSettings((state) => state.problem)
  return problem && <Notice {...NOTICES[problem]} />
}
