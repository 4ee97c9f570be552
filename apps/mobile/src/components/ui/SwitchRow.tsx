import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { sizes, useTheme } from '../../theme'
import MotionView, { type Motion } from './MotionView'
import Row, { type RowProps } from './Row'

const THUMB_SIZE_PT = 22
const THUMB_TRAVEL_PT = 20
const TRACK_PADDING_PT = 2
const THUMB_MOTION: Motion = { transitionProperty: 'transform', transitionDuration: 140 }

interface Props extends Pick<RowProps, 'title' | 'description' | 'leading'> {
  isOn: boolean
  onChange: (isOn: boolean) => void
}

/** The whole row is the switch, so it is one large target and one screen reader stop. */
export default function SwitchRow({ isOn, onChange, ...rowProps }: Props): ReactElement {
  const { colors } = useTheme()
  const trackStyle = {
    backgroundColor: isOn ? colors.blue : colors.inset,
    borderColor: isOn ? colors.blue : colors.textMuted,
  }
  const thumbStyle = {
    backgroundColor: isOn ? colors.onAccent : colors.textMuted,
    transform: [{ translateX: isOn ? THUMB_TRAVEL_PT : 0 }],
  }

  return (
    <Row
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, trackStyle]}>
          <MotionView motion={THUMB_MOTION} style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  )
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE_PT + THUMB_TRAVEL_PT + 2 * (TRACK_PADDING_PT + sizes.borderWidth),
    padding: TRACK_PADDING_PT,
    borderWidth: sizes.borderWidth,
    borderRadius: THUMB_SIZE_PT,
  },
  thumb: { width: THUMB_SIZE_PT, height: THUMB_SIZE_PT, borderRadius: THUMB_SIZE_PT / 2 },
})
