const MOST_STEPS = 4
const ROUND_FACTORS = [1, 2, 5, 10]
const LABEL_STRIDES = [1, 2, 3, 5, 10, 20, 50]

export interface ChartScale {
  step: number
  stepCount: number
}

/** Round whole steps, the last of which reaches the tallest bar. */
export const scaleFor = (tallest: number): ChartScale => {
  const rough = Math.max(tallest / MOST_STEPS, 1)
  const magnitude = 10 ** Math.floor(Math.log10(rough))
  const step = Math.min(...ROUND_FACTORS.map((factor) => factor * magnitude).filter((round) => round >= rough))
  return { step, stepCount: Math.max(Math.ceil(tallest / step), 1) }
}

/** Every how many bars a label fits. */
const labelStride = (slotWidth: number, labelWidth: number): number =>
  LABEL_STRIDES.find((stride) => stride * slotWidth >= labelWidth) ?? Math.ceil(labelWidth / slotWidth)

/** The bars that have room for a label. With `bothEnds` they are counted from the last, and the first is one of them. */
export const labelledBars = (count: number, slotWidth: number, labelWidth: number, bothEnds: boolean): number[] => {
  const stride = labelStride(slotWidth, labelWidth)
  const steps = Array.from({ length: Math.ceil(count / stride) }, (_, index) => index * stride)
  if (!bothEnds) return steps
  return [
    0,
    ...steps
      .map((step) => count - 1 - step)
      .filter((index) => index * slotWidth >= labelWidth)
      .reverse(),
  ]
}
