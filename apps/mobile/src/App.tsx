import { useEffect, useMemo, type ReactElement } from 'react'
import { useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { AppContext } from './contexts/app-context'
import RootNavigator from './navigation/RootNavigator'
import type { Services } from './services/types'
import { createStores } from './stores/create-stores'
import { darkTheme, lightTheme, ThemeContext } from './theme'

export default function App({ services }: { services: Services }): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme
  const context = useMemo(() => ({ services, stores: createStores(services) }), [services])
  useEffect(() => context.stores.startStores(), [context])

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppContext value={context}>
          <ThemeContext value={theme}>
            <RootNavigator />
          </ThemeContext>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
