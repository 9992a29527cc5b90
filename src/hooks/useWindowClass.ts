import { useWindowDimensions } from "react-native"
import { TEXT_SCALE } from "@/textScale"

const TABLET_SHORT_SIDE = 600
const SHORT_HEIGHT = 500
const LARGE_TEXT_SCALE = 1.3

interface WindowClass {
  isTablet: boolean
  /** A phone on its side. */
  isShort: boolean
  /** How much larger than usual text is drawn. */
  textScale: number
  /** Too large for things to stand side by side. */
  hasLargeText: boolean
}

export const useWindowClass = (): WindowClass => {
  const { width, height, fontScale } = useWindowDimensions()
  const textScale = fontScale * TEXT_SCALE
  return {
    isTablet: Math.min(width, height) >= TABLET_SHORT_SIDE,
    isShort: height < SHORT_HEIGHT && width > height,
    textScale,
    hasLargeText: textScale > LARGE_TEXT_SCALE,
  }
}
