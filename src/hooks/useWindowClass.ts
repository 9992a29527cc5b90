import { useWindowDimensions } from "react-native"
import { TEXT_SCALE } from "@/textScale"

const TABLET_SHORT_SIDE = 600
const SHORT_HEIGHT = 500

interface WindowClass {
  isTablet: boolean
  /** A phone on its side. */
  isShort: boolean
  /** How much larger than usual text is drawn. */
  textScale: number
}

export const useWindowClass = (): WindowClass => {
  const { width, height, fontScale } = useWindowDimensions()
  return {
    isTablet: Math.min(width, height) >= TABLET_SHORT_SIDE,
    isShort: height < SHORT_HEIGHT && width > height,
    textScale: fontScale * TEXT_SCALE,
  }
}
