import type { Ref } from "react"
import type { WallLayout } from "@/utils/wall/wallLayout"

export interface WallListHandle {
  /** At once, and exactly. */
  jumpTo: (offset: number) => void
}

export interface WallListProps {
  ref: Ref<WallListHandle>
  layout: WallLayout
  /** The index of the year at the top. */
  section: number
  /** Called when the user has moved the wall. */
  onScrolled: (offset: number) => void
}
