import theme from "@/theme"
import type { Size } from "@/types"
import { maxScaleOf, type ZoomLayout } from "@/utils/images/zoom"
import { fitInside } from "@/utils/shape/geometry"

/** The picture as large as the frame allows, and centred in it together with the caption beneath. */
export const pageLayout = (stored: Size, frame: Size, captionHeight: number): ZoomLayout => {
  const room = { width: frame.width - 2 * theme.gap, height: Math.max(theme.touchTarget, frame.height - captionHeight) }
  const size = fitInside(stored, room)
  const picture = { ...size, left: (frame.width - size.width) / 2, top: (room.height - size.height) / 2 }
  return { picture, frame, maxScale: maxScaleOf(stored, size) }
}
