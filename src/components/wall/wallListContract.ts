import type { Ref } from "react"
import type { WallLayout } from "@/utils/wall/wallLayout"

export interface WallListHandle {
  /** At once, and exactly. */
  jumpTo: (offset: number) => void
}

export interface WallListProps {
  ref: Ref<WallListHandle>
  layout: WallLayout
  onOffset: (offset: number) => void
}
