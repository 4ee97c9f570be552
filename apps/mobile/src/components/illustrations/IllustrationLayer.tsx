import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Svg from 'react-native-svg'
import MotionView, { type Motion } from '../ui/MotionView'

interface Props {
  motion?: Motion
  children: ReactNode
}

/** A 360 × 240 canvas scaled to fit its parent. Sibling layers align, and can move separately. */
export default function IllustrationLayer({ motion, children }: Props): ReactElement {
  return (
    <MotionView motion={motion} style={StyleSheet.absoluteFill}>
      <Svg aria-hidden width="100%" height="100%" viewBox="0 0 360 240" fill="none">
        {children}
      </Svg>
    </MotionView>
  )
}
