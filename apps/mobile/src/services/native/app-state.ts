import { AppState, type AppStateStatus } from 'react-native'
import type { AppActivity, ObservableValue } from '../link/types'

/** `status` can be `unknown` during launch, when the app is about to be in the foreground. */
function toAppActivity(status: AppStateStatus): AppActivity {
  return status === 'inactive' || status === 'background' ? status : 'active'
}

export const appActivity: ObservableValue<AppActivity> = {
  getValue: () => toAppActivity(AppState.currentState),
  onChange(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(toAppActivity(status)),
    )
    return () => subscription.remove()
  },
}
