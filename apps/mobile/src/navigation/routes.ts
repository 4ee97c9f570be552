import { useNavigation } from '@react-navigation/native'
import type { NativeStackNavigationProp } from '@react-navigation/native-stack'

export type RouteName = 'Home' | 'Scan' | 'Settings' | 'PairedMacs' | 'HapticPreview'

export type RouteParams = Record<RouteName, undefined>

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation<NativeStackNavigationProp<RouteParams>>()
}
