/** Steps of the 4 pt grid. */
export const spacing = { 1: 4, 2: 8, 3: 12, 4: 16, 5: 20, 6: 24, 8: 32, 10: 40 } as const

export const radii = { control: 10, card: 12 } as const

export const sizes = {
  screenMargin: 20,
  borderWidth: 2,
  buttonHeight: 54,
  minTouchTarget: 44,
} as const
