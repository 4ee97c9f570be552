import { AppState, type AppStateStatus } from 'react-native'
import type { AppActivity, ObservableValue } from '../link/types'

/** `status` can be `unknown` during launch, when the app is about to be in the foreground. */
function convertToAppActivity(status: AppStateStatus): AppActivity {
  return status === 'inactive' || status === 'background' ? status : 'active'
}

export const appActivity: ObservableValue<AppActivity> = {
  getValue: () => convertToAppActivity(AppState.currentState),
  onChange(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(convertToAppActivity(status)),
    )
    return () => subscription.remove()
  },
}
