export function formatCount(count: number): string {
  return count.toLocaleString('en-US')
}

/** `noun` is singular, and its plural must end in a plain "s". */
export function formatQuantity(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`
}
