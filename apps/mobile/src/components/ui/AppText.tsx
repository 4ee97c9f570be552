import type { ReactElement } from 'react'
import { Text, type TextProps } from 'react-native'
import { textStyles, useTheme, type ColorName } from '../../theme'

interface Props extends TextProps {
  variant: keyof typeof textStyles
  color?: ColorName
}

export default function AppText({ variant, color = 'text', style, ...props }: Props): ReactElement {
  const { colors } = useTheme()
  return <Text style={[textStyles[variant], { color: colors[color] }, style]} {...props} />
}
