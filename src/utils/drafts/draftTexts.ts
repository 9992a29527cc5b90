import type { Batch, Draft } from "@/utils/drafts/draft"
import { countText, wholeText } from "@/utils/numbers"
import type { RaceFormValues } from "@/utils/race/raceForm"

const MOST_NAMES = 3

const TEXT_FIELDS = [
  "name",
  "date",
  "distanceMeters",
  "finishSeconds",
  "placement",
  "fieldSize",
  "location",
  "bibNumber",
  "resultsUrl",
  "notes",
] satisfies (keyof RaceFormValues)[]

export const hasTypedText = ({ typed }: Draft): boolean => TEXT_FIELDS.some((field) => typed[field]?.trim())

export const placeText = ({ number, count }: Batch): string => `${wholeText(number)} of ${wholeText(count)}`

export const editorTitle = ({ batch, source, replacesRaceId }: Draft): string => {
  if (batch) return `Bib ${placeText(batch)}`
  return replacesRaceId && source !== "stored" ? "Shape the new photo" : "Shape your bib"
}

export const NOT_STORED = "Not enough space: lost if Bib Wall closes"

export const waitingText = (count: number): string => `${countText(count, "bib")} waiting`

const namesText = (names: string[]): string =>
  names.slice(0, MOST_NAMES).join(", ") + (names.length > MOST_NAMES ? ` and ${wholeText(names.length - MOST_NAMES)} more` : "")

export interface LeftOut {
  draft: Draft
  cause: string
}

/** A line for each cause, with the photos that it kept out. */
export const leftOutText = (leftOut: LeftOut[]): string =>
  [...new Set(leftOut.map(({ cause }) => cause))]
    .map((cause) => {
      const labels = leftOut.filter((other) => other.cause === cause).map(({ draft }) => draft.label)
      return `Left out ${namesText(labels)}. ${cause}`
    })
    .join("\n")

/** A draft without a label stands for a pick that never came back. */
export const lostText = (lost: Draft[]): string => {
  const labels = lost.map(({ label }) => label).filter(Boolean)
  const lines = [
    labels.length < lost.length &&
      "Picking photos was interrupted. Pick them again. If the library doesn't open, close Bib Wall and open it again.",
    labels.length > 0 &&
      `Bib Wall was closed before it had prepared ${countText(labels.length, "photo")}. Pick again: ${labels.join(", ")}`,
  ]
  return lines.filter(Boolean).join("\n")
}

/** What discarding a draft costs, and what it doesn't. */
export const lossText = (draft: Draft): string => {
  if (draft.source === "stored") return "If you discard these changes, the bib keeps the shape that it had."
  if (draft.replacesRaceId) return "If you discard this photo, the bib keeps the image that it had."
  if (draft.source === "generated") return "If you discard it, what you entered is lost."
  const typed = hasTypedText(draft)
  return draft.source === "camera"
    ? `If you discard it, the photo ${typed ? "and what you typed are" : "is"} lost.`
    : `If you discard it, ${typed ? "what you typed is lost. The" : "the"} photo stays in your library.`
}
