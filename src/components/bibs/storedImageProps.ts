import type { Box } from "@/types"

export interface StoredImageProps {
  fileName: string
  /** Where it lies in its parent. */
  box: Box
  onFail: () => void
}
