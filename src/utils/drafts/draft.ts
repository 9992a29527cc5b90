import type { BibStyle, Box, ShapeChoice, Size } from "@/types"
import type { RaceFormValues } from "@/utils/race/raceForm"

/** "stored" is a saved bib's own photo, opened to adjust its shape. */
export const DRAFT_SOURCES = ["camera", "library", "generated", "stored"] as const
export type DraftSource = (typeof DRAFT_SOURCES)[number]

/** The size is the preview's. A photo that is small already is its own preview. */
export interface DraftPhoto extends Size {
  fileName: string
  previewFileName: string
  placeInFrame: Box | null
  /** The long edge of the bib that was cut from it before, which a new cut tries to keep. */
  cutEdge?: number
}

/** Photos that were picked together. */
export interface Batch {
  id: string
  number: number
  count: number
}

export interface PickedCopy {
  uri: string
  fileSize?: number
}

/** A bib on its way to the wall, or a new photo on its way to a saved bib. */
export interface Draft {
  id: string
  source: DraftSource
  /** The picked file's name. */
  label: string
  batch: Batch | null
  /** The picker's copy, until it has been prepared. */
  picked: PickedCopy | null
  replacesRaceId: string | null
  /** Null for a generated bib, and until a picked photo has been prepared. */
  photo: DraftPhoto | null
  shape: ShapeChoice | null
  style: BibStyle | null
  typed: Partial<RaceFormValues>
  /** The screen that Continue opens. */
  step: "image" | "form"
  /** Whether the person has changed anything. */
  isEdited: boolean
}

/** What a new photo is for. With neither, it starts a new bib. */
export interface PhotoPurpose {
  replacesRaceId?: string
  retakesDraftId?: string
}

export const newDraft = (id: string, source: DraftSource, given: Partial<Draft> = {}): Draft => ({
  id,
  source,
  label: "",
  batch: null,
  picked: null,
  replacesRaceId: null,
  photo: null,
  shape: null,
  style: null,
  typed: {},
  step: "image",
  isEdited: false,
  ...given,
})

export const isUnprepared = ({ photo, style }: Draft): boolean => !photo && !style

/** An untouched generator, or a saved shape that was only looked at, holds nothing to lose. */
export const isWorthKeeping = ({ source, isEdited }: Draft): boolean => isEdited || source === "camera" || source === "library"

/** The drafts, numbered as if those that were left out had never been in their batches. */
export const renumbered = (drafts: Draft[], leftOut: Draft[]): Draft[] =>
  drafts.map((draft) => {
    const { batch } = draft
    const gaps = leftOut.flatMap((other) => (other.batch && other.batch.id === batch?.id ? other.batch.number : []))
    if (!batch || gaps.length === 0) return draft
    const count = batch.count - gaps.length
    const number = batch.number - gaps.filter((gap) => gap < batch.number).length
    return { ...draft, batch: count > 1 ? { ...batch, number, count } : null }
  })
