const oneDecimal = new Intl.NumberFormat(undefined, { minimumFractionDigits: 1, maximumFractionDigits: 1 })
const whole = new Intl.NumberFormat(undefined, { maximumFractionDigits: 0 })

export const decimalText = (value: number): string => oneDecimal.format(value)

export const wholeText = (value: number): string => whole.format(value)

/** "1 race", "1,204 races". */
export const countText = (count: number, noun: string): string => `${wholeText(count)} ${noun}${count === 1 ? "" : "s"}`

export const clamp = (value: number, lowest: number, highest: number): number => {
  "worklet"
  return Math.min(Math.max(value, lowest), highest)
}
