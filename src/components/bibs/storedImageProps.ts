import type { Box } from "@/types"

export interface StoredImageProps {
  fileName: string
  /** Where it lies in its parent. */
  box: Box
  /** Keeps every stored pixel, where a phone would decode only as many as the box shows. */
  isZoomable?: boolean
  onLoad?: () => void
  onFail: () => void
}
