import type { ReactElement } from 'react'
import { Path } from 'react-native-svg'
import { useTheme } from '../../theme'

/** A stylised QR code, 48 × 48 and centred on the origin. */
export default function CodeFigure(): ReactElement {
  const { colors } = useTheme()
  return (
    <>
      <Path
        d="M-22-22h16v16h-16ZM6-22h16v16H6ZM-22 6h16v16h-16Z"
        stroke={colors.text}
        strokeWidth={4}
      />
      <Path
        d="M-17-17h6v6h-6ZM11-17h6v6h-6ZM-17 11h6v6h-6ZM4 4h7v7H4ZM17 4h7v7h-7ZM11 11h6v6h-6ZM4 17h7v7H4ZM17 17h7v7h-7Z"
        fill={colors.text}
      />
    </>
  )
}
