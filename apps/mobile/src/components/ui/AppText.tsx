import type { ReactElement } from 'react'
import { Text, type TextProps } from 'react-native'
import { MAX_FONT_SCALE, textStyles, useTheme, type ColorName } from '../../theme'

interface Props extends TextProps {
  variant: keyof typeof textStyles
  color?: ColorName
}

export default function AppText({ variant, color = 'text', style, ...props }: Props): ReactElement {
  const { colors } = useTheme()
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyles[variant], { color: colors[color] }, style]}
      {...props}
    />
  )
}
