import { clamp } from "@/utils/numbers"

const WIDEST_STEP = 48

/** The years lie at even steps down the strip, newest at the top, whether or not each has room for a label. */
export interface StripScale {
  count: number
  labelHeight: number
  step: number
}

export const stripScale = (count: number, height: number, labelHeight: number): StripScale => ({
  count,
  labelHeight,
  step: clamp((height - labelHeight) / Math.max(1, count - 1), 0.01, Math.max(WIDEST_STEP, labelHeight)),
})

/** The year nearest to a touch. */
export const yearIndexAt = ({ count, labelHeight, step }: StripScale, y: number): number => {
  "worklet"
  return clamp(Math.round((y - labelHeight / 2) / step), 0, count - 1)
}

export interface StripLabel {
  index: number
  top: number
}

/** As many labels as fit without touching. Both ends and the current year always have one. */
export const stripLabels = ({ count, labelHeight, step }: StripScale, current: number): StripLabel[] => {
  const last = count - 1
  const lastTop = last * step
  const isEnd = (index: number): boolean => index === 0 || index === last
  const stride = Math.ceil(labelHeight / step)
  // Beside an end, the current year's label moves just enough to leave that end readable.
  const currentTop = isEnd(current) ? current * step : clamp(current * step, labelHeight, lastTop - labelHeight)

  return Array.from({ length: count }, (_, index) => ({ index, top: index === current ? currentTop : index * step })).filter(
    ({ index, top }) =>
      index === current ||
      isEnd(index) ||
      (index % stride === 0 && last - index >= stride && Math.abs(top - currentTop) >= labelHeight),
  )
}

/** A touch on a printed year picks that year, even where its label lies over the places of others. */
export const touchedYearIndex = (scale: StripScale, labels: StripLabel[], y: number): number => {
  "worklet"
  return labels.find(({ top }) => y >= top && y < top + scale.labelHeight)?.index ?? yearIndexAt(scale, y)
}
