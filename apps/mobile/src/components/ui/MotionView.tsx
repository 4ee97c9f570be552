import type { ReactElement, ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import Animated, { useReducedMotion, type CSSStyle } from 'react-native-reanimated'

/** A Reanimated CSS animation or transition. Its times are in milliseconds. */
export type Motion = CSSStyle<ViewStyle>

interface Props {
  motion?: Motion
  style: StyleProp<ViewStyle>
  children?: ReactNode
}

/** A view that plays `motion` unless Reduce Motion is on. `style` alone must look complete. */
export default function MotionView({ motion, style, children }: Props): ReactElement {
  const isMotionReduced = useReducedMotion()
  return <Animated.View style={[style, !isMotionReduced && motion]}>{children}</Animated.View>
}
