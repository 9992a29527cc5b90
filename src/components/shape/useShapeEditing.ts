import { useEffect, useEffectEvent, useRef, useState } from "react"
import { analysePhoto, type PhotoAnalysis } from "@/imaging/photoAnalysis"
import type { Corners, Photo, Point, ShapeChoice } from "@/types"
import { createJobQueue } from "@/utils/jobQueue"
import {
  applyEdit,
  applyFinding,
  isAtStart,
  shownTrace,
  startEditing,
  type Edit,
  type Editing,
  type Finding,
} from "@/utils/shape/shapeEditing"
import { addStroke } from "@/utils/shape/tracing"

export type TapSearch = "searching" | "missed" | "unchanged"

export interface Stroke {
  path: Point[]
  /** A fingertip, as a fraction of the photo's long edge. */
  reach: number
  isSnapped: boolean
}

interface ShapeEditing {
  editing: Editing
  tapSearch: TapSearch | undefined
  edit: (edit: Edit) => void
  lookAround: (tap: Point) => void
  draw: (stroke: Stroke) => Promise<void>
  /** The state once everything that is under way has reached the screen. */
  settle: () => Promise<Editing>
}

interface Searches {
  analysis: PhotoAnalysis
  CORNERS: Promise<void>
  TRACE: Promise<void>
}

/** If the analysis fails, the shape is made by hand. */
const orUnsure = <T>(answer: Promise<T> | undefined): Promise<T | null> =>
  Promise.resolve(answer ?? null).catch((error: unknown) => {
    console.warn(error)
    return null
  })

/** The editor's state and the photo's analysis. Edits wait their turn behind a stroke that is still being snapped. */
export const useShapeEditing = (
  photo: Photo,
  photoShown: Promise<void>,
  start: ShapeChoice | null,
  foundCorners?: Corners | null,
): ShapeEditing => {
  const [editing, setEditing] = useState(() => startEditing(start, foundCorners))
  const [tapSearch, setTapSearch] = useState<TapSearch>()
  const [enqueue] = useState(createJobQueue)
  const latest = useRef(editing)
  const searches = useRef<Searches>(undefined)
  const update = (next: Editing): void => setEditing((latest.current = next))

  const search = useEffectEvent((signal: AbortSignal): Searches => {
    const analysis = analysePhoto(photo, signal)
    const { startCorners, startTrace } = latest.current
    const report = (finding: Finding): void => void (signal.aborted || update(applyFinding(latest.current, finding)))

    const findCorners = async (): Promise<void> => {
      await photoShown
      const outline = !startTrace && photo.extension === "png" && (await orUnsure(analysis.cutOutOutline()))
      if (outline) report({ type: "foundOutline", outline, isCutOut: !start })
      if (startCorners === undefined) report({ type: "foundCorners", corners: await orUnsure(analysis.corners()) })
    }
    const findOutline = async (): Promise<void> => {
      if (!latest.current.startTrace)
        report({ type: "foundOutline", outline: await orUnsure(analysis.outline()), isCutOut: false })
    }
    const CORNERS = findCorners()
    return { analysis, CORNERS, TRACE: CORNERS.then(findOutline) }
  })
  useEffect(() => {
    const cancellation = new AbortController()
    searches.current = search(cancellation.signal)
    return () => cancellation.abort()
  }, [])

  const apply = (edit: Edit): void => {
    setTapSearch(undefined)
    update(applyEdit(latest.current, edit))
  }

  return {
    editing,
    tapSearch,
    edit: (edit) => void enqueue(async () => apply(edit)),
    lookAround: (tap) =>
      void enqueue(async () => {
        setTapSearch("searching")
        await searches.current?.CORNERS
        const corners = await orUnsure(searches.current?.analysis.cornersAround(tap))
        if (!corners) return setTapSearch("missed")
        const before = latest.current
        apply({ type: "foundAtTap", corners })
        if (latest.current === before) setTapSearch("unchanged")
      }),
    draw: ({ path, reach, isSnapped }) =>
      enqueue(async () => {
        const earlier = shownTrace(latest.current)
        const snap = isSnapped ? searches.current?.analysis.snap : undefined
        const trace = await orUnsure(addStroke(earlier, path, { photo, reach, snap }))
        apply({ type: "trace", trace: trace ?? (await addStroke(earlier, path, { photo, reach })) })
      }),
    settle: () =>
      enqueue(async () => {
        if (isAtStart(latest.current)) await searches.current?.[latest.current.mode]
        return latest.current
      }),
  }
}
