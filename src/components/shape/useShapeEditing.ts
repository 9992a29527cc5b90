import { useEffect, useEffectEvent, useRef, useState } from "react"
import { analysePhoto, type PhotoAnalysis } from "@/imaging/photoAnalysis"
import type { Corners, Photo, Point, ShapeChoice } from "@/types"
import { createJobQueue } from "@/utils/jobQueue"
import {
  applyEdit,
  applyFinding,
  isSearching,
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

/** What is being shaped. It is read once, so each photo needs an editor with a key of its own. */
export interface Subject {
  photo: Photo
  /** The shape to open on, for a photo that has been shaped before. */
  start: ShapeChoice | null
  /** Corners that were searched for ahead of time: null where none were found, absent where no search was made. */
  foundCorners?: Corners | null
  /** Whether the photo is a saved bib's own. */
  isSaved?: boolean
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
export const useShapeEditing = ({ photo, start, foundCorners, isSaved }: Subject, photoShown: Promise<void>): ShapeEditing => {
  const [editing, setEditing] = useState(() => startEditing(start, foundCorners, isSaved))
  const [tapSearch, setTapSearch] = useState<TapSearch>()
  const [enqueue] = useState(createJobQueue)
  const latest = useRef(editing)
  const searches = useRef<Searches>(undefined)
  const update = (next: Editing): void => setEditing((latest.current = next))

  const search = useEffectEvent((signal: AbortSignal): Searches => {
    const analysis = analysePhoto(photo, signal)
    const report = (finding: Finding): void => void (signal.aborted || update(applyFinding(latest.current, finding)))

    const findCorners = async (): Promise<void> => {
      await photoShown
      const outline = photo.extension === "png" && (await orUnsure(analysis.cutOutOutline()))
      if (outline) report({ type: "foundCutOut", outline, isNew: !start })
      if (foundCorners === undefined) report({ type: "foundCorners", corners: await orUnsure(analysis.corners()) })
    }
    const findOutline = async (): Promise<void> => {
      if (!latest.current.foundTrace) report({ type: "foundOutline", outline: await orUnsure(analysis.outline()) })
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
        const settings = { photo, reach, whole: latest.current.cutOutBounds }
        const trace = await orUnsure(addStroke(earlier, path, { ...settings, snap }))
        apply({ type: "trace", trace: trace ?? (await addStroke(earlier, path, settings)) })
      }),
    settle: () =>
      enqueue(async () => {
        if (isSearching(latest.current)) await searches.current?.[latest.current.mode]
        return latest.current
      }),
  }
}
