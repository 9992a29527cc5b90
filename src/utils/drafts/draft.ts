import type { BibStyle, Box, ShapeChoice, Size } from "@/types"
import type { RaceFormValues } from "@/utils/race/raceForm"

/** "stored" is a saved bib's own photo, opened to adjust its shape. */
export type DraftSource = "camera" | "library" | "generated" | "stored"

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

/** A bib on its way to the wall, or a new photo on its way to a saved bib. */
export interface Draft {
  id: string
  source: DraftSource
  /** The picked file's name. */
  label: string
  batch: Batch | null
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

/** The next new bib. The rest of a batch comes before whatever has waited longer. */
export const nextDraft = (waiting: Draft[], batchId: string | undefined): Draft | undefined =>
  waiting.find(({ batch }) => batch && batch.id === batchId) ?? waiting.find(({ replacesRaceId }) => !replacesRaceId)
