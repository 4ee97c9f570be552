import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import HapticPreviewScreen from '../screens/HapticPreviewScreen'
import PairedMacsScreen from '../screens/PairedMacsScreen'
import ScanScreen from '../screens/ScanScreen'
import SettingsScreen from '../screens/SettingsScreen'
import { useTheme } from '../theme'
import HomeRoute from './HomeRoute'
import type { RouteParams } from './routes'

const Stack = createNativeStackNavigator<RouteParams>()

export default function RootNavigator(): ReactElement {
  const { isDark, colors } = useTheme()
  const animation = useReducedMotion() ? 'none' : 'default'
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  }

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          statusBarHidden: false,
          navigationBarHidden: false,
          animation,
        }}
      >
        <Stack.Screen name="Home" component={HomeRoute} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Scan" component={ScanScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="PairedMacs" component={PairedMacsScreen} />
        <Stack.Screen name="HapticPreview" component={HapticPreviewScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
