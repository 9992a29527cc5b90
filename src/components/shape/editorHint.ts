import type { TapSearch } from "@/components/shape/useShapeEditing"
import { isSearching, shownTrace, type Editing } from "@/utils/shape/shapeEditing"

export const TOO_SMALL = "Outline too small"

/** What to do next. `isRefused` is true once Save has refused the trace that shows. */
export const editorHint = (editing: Editing, tapSearch: TapSearch | undefined, isRefused: boolean): string => {
  if (editing.mode === "CORNERS") {
    if (isSearching(editing) || tapSearch === "searching") return "Looking for the bib…"
    if (tapSearch === "missed") return "No bib found there. Drag the handles, or take the whole photo"
    if (tapSearch === "unchanged") return "It finds the same corners. Drag any that are off"
    if (!editing.corners && !editing.foundCorners) return "No bib found. Tap it, drag the handles, or take the whole photo"
    return "Drag the handles, or tap the bib to find it"
  }
  const { openStrokes, isTooSmall } = shownTrace(editing)
  if (openStrokes.length > 0) return "Carry on until the outline closes"
  if (isTooSmall && (editing.trace || isRefused)) return TOO_SMALL
  if (!isTooSmall) return "Draw over a part to fix it"
  return isSearching(editing) ? "Looking for the outline…" : "Draw around the bib with a finger"
}
