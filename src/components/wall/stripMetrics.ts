const FONT_SIZE = 12
const LABEL_HEIGHT = 20
const LABEL_WIDTH = 40
const MARGINS = 8
// Past this the gutter would squeeze the bibs. The bubble and the headers show the year at full size.
const LARGEST_TEXT_SCALE = 1.6

export interface StripMetrics {
  width: number
  fontSize: number
  labelHeight: number
}

export const stripMetrics = (textScale: number, isTablet: boolean): StripMetrics => {
  const scale = Math.min(textScale * (isTablet ? 1.2 : 1), LARGEST_TEXT_SCALE)
  return {
    width: Math.round(LABEL_WIDTH * Math.max(1, scale) + MARGINS),
    fontSize: FONT_SIZE * scale,
    labelHeight: Math.round(LABEL_HEIGHT * scale),
  }
}
