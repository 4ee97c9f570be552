import { render, screen } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import MotionView from './MotionView'

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}))

const STYLE = { width: 10 }
const MOTION = { animationName: { from: { opacity: 0 } }, animationDuration: 100 }

test.each([
  ['plays its motion by default', false, { ...STYLE, ...MOTION }],
  ['has no motion with Reduce Motion on', true, STYLE],
])('MotionView %s', (_description, isMotionReduced, expectedStyle) => {
  useReducedMotion.mockReturnValue(isMotionReduced)
  render(<MotionView motion={MOTION} style={STYLE} />)
  expect(StyleSheet.flatten(screen.UNSAFE_getByType(Animated.View).props.style)).toEqual(
    expectedStyle,
  )
})
