import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, G } from 'react-native-svg'
import { sizes, spacing, useTheme } from '../../theme'
import AppText from '../ui/AppText'
import CornerBrackets from '../ui/CornerBrackets'

const FINGERTIP_CENTERS_X = [18, 60]

export default function MenuCornerHint(): ReactElement {
  const { colors } = useTheme()
  return (
    <View style={styles.hint}>
      <CornerBrackets armLength={spacing[4]} thickness={sizes.borderWidth} />
      <Svg width={78} height={36} fill="none">
        {FINGERTIP_CENTERS_X.map((cx) => (
          <G key={cx}>
            <Circle
              cx={cx}
              cy={18}
              r={17}
              stroke={colors.yellow}
              strokeOpacity={0.4}
              strokeWidth={1.5}
            />
            <Circle cx={cx} cy={18} r={10} fill={colors.yellow} />
          </G>
        ))}
      </Svg>
      <AppText variant="smallLabel" style={styles.text}>
        {'Hold two fingers\nhere for the menu'}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  hint: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing[3],
    marginTop: spacing[3],
    marginLeft: sizes.screenMargin,
  },
  text: { textAlign: 'center' },
})
